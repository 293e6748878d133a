import { GENERA, MOSQUITO_GENERA, TICK_GENERA } from '@/features/guide/genera';
import { drawMosquito } from '@/features/guide/plates/anatomy/mosquito';
import { drawMosquitoLegs } from '@/features/guide/plates/anatomy/mosquitoLegs';
import { drawTickLegs } from '@/features/guide/plates/anatomy/tickLegs';
import { distance, heading, place, points } from '@/features/guide/plates/geometry/vectors';
import { COMPARISON_SHEETS } from '@/features/guide/plates/sheets/comparisonSheets';
import { GENUS_SHEETS } from '@/features/guide/plates/sheets/genusSheets';
import { MARKER_RADIUS, SHEET_WIDTH } from '@/features/guide/plates/sheets/sheet';
import { drawThumbnail } from '@/features/guide/plates/sheets/thumbnails';
import { MOSQUITOES, TICKS } from '@/features/guide/plates/specimens';

/** Every shape that gets painted, with the points of its path where they land on the sheet. */
function shapesOf(parts, textured = false) {
  return parts.flatMap((part) => {
    if (typeof part === 'function') return textured ? shapesOf(part()) : [];
    if (!part.placement)
      return [
        {
          ...part,
          points: points(
            part.path
              .replace(/A\S+/g, '')
              .match(/-?[\d.]+,-?[\d.]+/g)
              .join(' '),
          ),
        },
      ];
    return shapesOf(part.parts, textured).map((shape) => ({ ...shape, points: shape.points.map((point) => place(point, part.placement)) }));
  });
}

/** What a reader gets by holding the scale bar against the body. Legs, wings and a proboscis are not shaded, so they do not count. */
function measureMm(animal, { mm, length }) {
  const body = shapesOf([animal]).flatMap((shape) => (shape.shaded ? shape.points : []));
  const farthestFrom = (from) => body.reduce((best, point) => (distance(from, point) > distance(from, best) ? point : best));
  const end = farthestFrom(body[0]);
  return (distance(end, farthestFrom(end)) / length) * mm;
}

const FEMALE_MM = {
  aedes: [2, 10],
  // The sources give only the wing, 3.5 to 4 mm, which is drawn two thirds as long as the body.
  culex: [5.25, 6],
  anopheles: [4.5, 6.5],
  hyalomma: [5, 6.5],
  ixodes: [3, 3.6],
  dermacentor: [3.8, 4.2],
  amblyomma: [4, 6],
  rhipicephalus: [2.3, 3.2],
  nymph: [1.3, 1.5],
  fed: [10, 15],
};

function expectLifeSize(name, mm) {
  const [shortest, longest] = FEMALE_MM[name];
  expect(mm).toBeGreaterThan(shortest);
  expect(mm).toBeLessThan(longest);
}

describe.each(Object.values(GENERA).flat())('%s', (genus) => {
  test('measures its real length against the scale bar', () => {
    const { parts, scaleBar } = GENUS_SHEETS[genus]();

    expectLifeSize(genus, measureMm(parts[0], scaleBar));
  });

  test('has a thumbnail of at most 32 shapes', () => {
    expect(shapesOf(drawThumbnail(genus)).length).toBeLessThanOrEqual(32);
  });
});

test('one scale bar is true for every tick of the comparison', () => {
  const { parts, callouts, scaleBar } = COMPARISON_SHEETS.tick();

  expect(parts).toHaveLength(7);
  parts.forEach((tick, index) => expectLifeSize(callouts[index].mark, measureMm(tick, scaleBar)));
});

test.each(TICK_GENERA)('%s has four legs on each side', (genus) => {
  const { legs } = drawTickLegs(TICKS[genus].legs, TICKS[genus].body.halfWidth);

  expect(legs).toHaveLength(8);
  expect(legs.filter((leg) => leg.every(({ to: [x] }) => x > 0))).toHaveLength(4);
});

test.each(MOSQUITO_GENERA)('%s has six legs, each a femur, a tibia and five foot segments', (genus) => {
  const legs = ['near', 'far'].flatMap((side) => drawMosquitoLegs(MOSQUITOES[genus].legs, MOSQUITOES[genus].stance, side).legs);

  expect(legs.map((leg) => leg.length)).toEqual([7, 7, 7, 7, 7, 7]);
});

test('only Anopheles rests with its tail up', () => {
  const tailUp = MOSQUITO_GENERA.filter((genus) => {
    const { palps, abdomenTip } = drawMosquito(MOSQUITOES[genus]).landmarks;
    return heading(palps, abdomenTip) < -30;
  });

  expect(tailUp).toEqual(['anopheles']);
});

describe.each(Object.entries({ ...GENUS_SHEETS, ...COMPARISON_SHEETS }))('the %s sheet', (name, draw) => {
  const { parts, textured, height, callouts } = draw();
  const shapes = shapesOf(parts, textured);
  const isOutside = ([x, y], margin = 0) => x < margin || x > SHEET_WIDTH - margin || y < margin || y > height - margin;

  test('holds only well-formed paths, since a phone crashes on any other', () => {
    expect(shapes.map(({ path }) => path).filter((path) => !/^M[-\d., MLQCAZ]+$/.test(path))).toEqual([]);
  });

  test('cuts nothing off', () => {
    expect(shapes.flatMap((shape) => shape.points).filter((point) => isOutside(point))).toEqual([]);
    expect(callouts.filter(({ at }) => isOutside(at, MARKER_RADIUS))).toEqual([]);
  });

  test('hides nothing under a marker', () => {
    const drawn = shapes.flatMap((shape) => shape.points);

    expect(callouts.filter(({ at }) => drawn.some((point) => distance(point, at) < MARKER_RADIUS))).toEqual([]);
  });

  test('stays light enough for a cheap phone', () => {
    expect(shapes.length).toBeLessThanOrEqual(name in COMPARISON_SHEETS ? 130 : 65);
  });
});

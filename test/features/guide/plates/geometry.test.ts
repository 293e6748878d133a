import fc from 'fast-check';

import { limb, onLimb, tapering, walk } from '@/features/guide/plates/geometry/limbs';
import { polygon } from '@/features/guide/plates/geometry/paths';
import { distance, place, points, strew, symmetric } from '@/features/guide/plates/geometry/vectors';

const seeded = { seed: 6, numRuns: 50 };
const coordinate = fc.integer({ min: -500, max: 500 });
const point = fc.tuple(coordinate, coordinate);
const angle = fc.integer({ min: -360, max: 360 });
const size = fc.integer({ min: 1, max: 50 });
const near = ([x, y]) => [expect.closeTo(x), expect.closeTo(y)];

describe('placing a drawing', () => {
  test('scales it, turns it clockwise and then moves it, as SVG does', () => {
    expect(place([10, 0], { at: [100, 200], turn: 90, scale: 2 })).toEqual(near([100, 220]));
  });

  test('changes every distance by the scale alone', () => {
    fc.assert(
      fc.property(point, point, fc.record({ at: point, turn: angle, scale: size }), (a, b, placement) => {
        expect(distance(place(a, placement), place(b, placement))).toBeCloseTo(distance(a, b) * placement.scale);
      }),
      seeded,
    );
  });
});

describe('a limb', () => {
  test('has one segment of the right length for each stride, and narrows all the way', () => {
    fc.assert(
      fc.property(point, fc.array(fc.tuple(angle, size), { minLength: 1 }), (hip, strides) => {
        const segments = limb(walk(hip, strides), tapering(8, 2));

        expect(segments.map(({ from, to }) => Math.round(distance(from, to)))).toEqual(strides.map(([, length]) => length));
        expect(segments.every(({ fromWidth, toWidth }) => toWidth < fromWidth)).toBe(true);
        expect([segments[0].fromWidth, segments.at(-1).toWidth]).toEqual([8, 2]);
      }),
      seeded,
    );
  });

  test('gives the point on its edge, and refuses one beyond its tip', () => {
    const segments = limb(points('0,0 10,0 30,0'), () => 4);

    expect(onLimb(segments, 1.5, 1)).toEqual(near([20, 2]));
    expect(() => onLimb(segments, 2)).toThrow(RangeError);
  });
});

test('half an outline is completed without repeating the points on its axis', () => {
  expect(polygon(symmetric(points('0,0 4,2 3,8 0,9')))).toBe('M0,0L4,2L3,8L0,9L-3,8L-4,2Z');
});

test('texture stays inside its ellipse', () => {
  fc.assert(
    fc.property(point, size, size, size, (centre, radiusX, radiusY, count) => {
      const reaches = strew(centre, radiusX, radiusY, count).map(([x, y]) =>
        Math.hypot((x - centre[0]) / radiusX, (y - centre[1]) / radiusY),
      );

      expect(reaches).toHaveLength(count);
      expect(Math.max(...reaches)).toBeLessThan(1);
    }),
    seeded,
  );
});

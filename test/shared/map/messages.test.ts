import fc from 'fast-check';

import { markerChanges } from '@/shared/map/markerChanges';
import { readPageMessage } from '@/shared/map/messages';

test('a long-press arrives with its point and nothing else', () => {
  const text = JSON.stringify({ type: 'longPress', point: { lat: 1, lon: 2, notes: 'x' }, more: true });
  expect(readPageMessage(text)).toEqual({ type: 'longPress', point: { lat: 1, lon: 2 } });
});

test.each(['', 'undefined', 'null', '[]', '{"type":"wipe"}', '{"type":"longPress","point":{"lat":1,"lon":200}}'])(
  '%j is ignored',
  (text) => {
    expect(readPageMessage(text)).toBeNull();
  },
);

test('no message makes it throw or lets a point off the globe through', () => {
  const number = fc.oneof({ arbitrary: fc.integer({ min: -200, max: 200 }), weight: 4 }, fc.double(), fc.jsonValue({ maxDepth: 1 }));
  const point = fc.record({ lat: number, lon: number, zoom: number });
  const shaped = fc.record({ type: fc.constantFrom('move', 'tap', 'longPress'), point, camera: point, markerId: fc.option(fc.string()) });
  const texts = fc.sample(fc.oneof(shaped.map(JSON.stringify), fc.json({ maxDepth: 2 }), fc.string()), { seed: 3, numRuns: 3000 });

  const points = texts.flatMap((text) => readPageMessage(text) ?? []).map((message) => message.point ?? message.camera);

  expect(points.length).toBeGreaterThan(100);
  expect(points.filter(({ lat, lon }) => !(Number.isFinite(lat + lon) && Math.abs(lat) <= 90 && Math.abs(lon) <= 180))).toEqual([]);
});

test('the changes turn any markers into any others, and name no marker that stays as it is', () => {
  const bit = fc.nat(1);
  const marker = fc.record({
    id: fc.constantFrom(...'abc'),
    lat: bit,
    lon: bit,
    glyph: fc.constantFrom('tire', 'pond'),
    style: fc.constantFrom('waiting', 'due'),
  });
  const markers = fc.uniqueArray(marker, { selector: ({ id }) => id });
  const byId = (list) => Object.fromEntries(list.map((item) => [item.id, item]));

  fc.assert(
    fc.property(markers, markers, (shown, wanted) => {
      const { put, remove } = markerChanges(shown, wanted);

      expect(byId([...shown.filter(({ id }) => !remove.includes(id)), ...put])).toEqual(byId(wanted));
      put.forEach((sent) => expect(shown).not.toContainEqual(sent));
    }),
    { seed: 4, numRuns: 300 },
  );
});

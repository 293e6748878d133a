import { BoundedMap } from '@stillgrass/server/boundedMap';

test('a full map forgets its oldest key for a new one, and none for a known one', () => {
  const map = new BoundedMap(2).set('a', 1).set('b', 2).set('b', 3);
  expect(Object.fromEntries(map)).toEqual({ a: 1, b: 3 });
  expect(Object.fromEntries(map.set('c', 4))).toEqual({ b: 3, c: 4 });
});

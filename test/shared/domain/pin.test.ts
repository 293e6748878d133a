import { metresBetween } from '@/shared/domain/distance';
import { countNearbyPins } from '@/shared/domain/pin';
import { aPin, KOCHI } from '@test/support/pins';

const METRES_PER_DEGREE = 111_194.93;
const north = (metres) => aPin({ lat: KOCHI.lat + metres / METRES_PER_DEGREE });

test('a pin at 499 m counts and one at 501 m does not', () => {
  expect(countNearbyPins([north(499)], 'mosquito', KOCHI)).toBe(1);
  expect(countNearbyPins([north(501)], 'mosquito', KOCHI)).toBe(0);
});

test('degrees of longitude are half as long at 60° north', () => {
  const east = (metres) => aPin({ lat: 60, lon: (2 * metres) / METRES_PER_DEGREE });
  expect(countNearbyPins([east(499)], 'mosquito', { lat: 60, lon: 0 })).toBe(1);
  expect(countNearbyPins([east(501)], 'mosquito', { lat: 60, lon: 0 })).toBe(0);
});

test('a neighbour across the date line counts', () => {
  expect(countNearbyPins([aPin({ lat: -16.8, lon: -179.999 })], 'mosquito', { lat: -16.8, lon: 179.999 })).toBe(1);
});

test('resolved pins and the other mode’s pins do not count', () => {
  expect(countNearbyPins([aPin(), aPin({ status: 'resolved' }), aPin({ mode: 'tick' })], 'mosquito', KOCHI)).toBe(1);
});

test('the far side of the globe is half its girth away', () => {
  expect(metresBetween({ lat: 12, lon: 30 }, { lat: -12, lon: -150 })).toBeCloseTo(180 * METRES_PER_DEGREE, -1);
});

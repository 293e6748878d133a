import fc from 'fast-check';

import { sampleTimeZone } from '@dev/server/sampleTimeZone';
import { SAMPLE_WEATHERS, sampleForecast } from '@dev/server/sampleWeather';
import { toSnapshot } from '@stillgrass/server/weather/toSnapshot';

const point = fc.record({ lat: fc.integer({ min: -90, max: 90 }), lon: fc.integer({ min: -180, max: 180 }) });
const instant = fc.date({ min: new Date('2020-01-01'), max: new Date('2040-01-01'), noInvalidDate: true });
const snapshotOf = (name, place, at) => toSnapshot(sampleForecast(name, place, at), place, at);

test('every sample covers the past four days and the coming week without a gap, at any place and date', () => {
  fc.assert(
    fc.property(fc.constantFrom(...SAMPLE_WEATHERS), point, instant, (name, place, at) => {
      const hoursFromNow = snapshotOf(name, place, at).hourly.map(({ time }) => Math.ceil((Date.parse(time) - at) / 3_600_000) + 0);
      expect(hoursFromNow.slice(0, 11 * 24)).toEqual(Array.from({ length: 11 * 24 }, (_, row) => row - 4 * 24));
    }),
    { seed: 3, numRuns: 40 },
  );
});

test('any week of the default sample is warm, with wet days and dry ones', () => {
  fc.assert(
    fc.property(point, instant, (place, at) => {
      const week = snapshotOf('warm', place, at).daily.slice(-8, -1);
      expect(week.every((day) => day.tMinC > 20 && day.tMaxC < 33)).toBe(true);
      expect(week.map((day) => day.precipSumMm)).toEqual(expect.arrayContaining([0, 9]));
    }),
    { seed: 4, numRuns: 40 },
  );
});

test.each([
  [9.93, 76.26, 'Asia/Kolkata'],
  [38.4, 27.1, 'Europe/Istanbul'],
  [21.3, -157.8, 'Etc/GMT+11'],
  [-50, 75, 'Etc/GMT-5'],
])('the sample clock at %d, %d is %s', (lat, lon, zone) => {
  expect(sampleTimeZone({ lat, lon })).toBe(zone);
});

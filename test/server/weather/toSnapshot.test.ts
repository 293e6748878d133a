import fc from 'fast-check';

import { sampleForecast } from '@dev/server/sampleWeather';
import { weatherSnapshotSchema } from '@stillgrass/contract/weather';
import { toSnapshot } from '@stillgrass/server/weather/toSnapshot';
import { UpstreamError } from '@stillgrass/server/weather/upstream';

const KOCHI = { lat: 9.95, lon: 76.25 };
const NOW = new Date('2026-07-20T06:40:00Z');
/** The row that is labelled 2026-07-20T12:00. */
const NOON = 14 * 24 + 12;

function snapshotAfter(change, point = KOCHI, at = NOW) {
  const forecast = sampleForecast('warm', point, at);
  change(forecast);
  return toSnapshot(forecast, point, at);
}
const hourAt = (snapshot, utc) => snapshot.hourly.find(({ time }) => time === `2026-07-20T${utc}:00.000Z`);
const dayOf = (snapshot, date) => snapshot.daily.find((day) => day.date === date);

test('a label becomes an instant, and an hour takes the rain of the row after it', () => {
  const snapshot = snapshotAfter(({ hourly }) => {
    hourly.temperature_2m[NOON] = 41;
    hourly.precipitation[NOON + 1] = 7.5;
  });
  expect(hourAt(snapshot, '06:30')).toMatchObject({ tempC: 41, precipMm: 7.5 });
});

test('hours reach four days back and days fourteen, and the last row is dropped', () => {
  const { hourly, daily } = snapshotAfter(() => {});
  expect([hourly[0].time, hourly.at(-1).time]).toEqual(['2026-07-16T06:30:00.000Z', '2026-07-28T16:30:00.000Z']);
  expect([daily[0].date, daily.at(-1).date]).toEqual(['2026-07-06', '2026-07-28']);
});

test("a day is summed on the place's calendar, without rounding noise", () => {
  const snapshot = snapshotAfter(({ hourly }) => {
    hourly.temperature_2m.fill(20).splice(NOON - 13, 2, -5, 11);
    hourly.temperature_2m.splice(NOON + 11, 2, 33, 50);
    hourly.precipitation.fill(0.1);
  });
  expect(dayOf(snapshot, '2026-07-20')).toEqual({ date: '2026-07-20', tMinC: 11, tMaxC: 33, precipSumMm: 2.4 });
});

test('the day on which the clocks go back has 25 hours, although the labels keep one offset', () => {
  const snapshot = snapshotAfter(({ hourly }) => hourly.precipitation.fill(1), { lat: 52.5, lon: 13.4 }, new Date('2026-10-22T10:00:00Z'));
  expect(['24', '25', '26'].map((day) => dayOf(snapshot, `2026-10-${day}`).precipSumMm)).toEqual([24, 25, 24]);
});

test.each([null, -999, '21'])('a reading of %p drops its hour and never becomes zero', (reading) => {
  const snapshot = snapshotAfter(({ hourly }) => (hourly.temperature_2m[NOON] = reading));
  expect(['05:30', '06:30', '07:30'].map((utc) => Boolean(hourAt(snapshot, utc)))).toEqual([true, false, true]);
});

test('the hour before a gap is dropped, since its rain is unknown', () => {
  const snapshot = snapshotAfter(({ hourly }) => Object.values(hourly).forEach((column) => column.splice(NOON, 1)));
  expect(['04:30', '05:30', '06:30', '07:30'].map((utc) => Boolean(hourAt(snapshot, utc)))).toEqual([true, false, false, true]);
});

test('a day needs twenty hours', () => {
  const dayWithout = (hours) =>
    dayOf(
      snapshotAfter(({ hourly }) => hourly.wind_speed_10m.fill(null, NOON, NOON + hours)),
      '2026-07-20',
    );
  expect(dayWithout(4)).toBeDefined();
  expect(dayWithout(5)).toBeUndefined();
});

test('variables that we did not ask for are ignored', () => {
  expect(snapshotAfter(({ hourly }) => (hourly.uv_index = [null]))).toEqual(snapshotAfter(() => {}));
});

test.each([
  ['wind in m/s', (forecast) => (forecast.hourly_units.wind_speed_10m = 'm/s'), 'km/h'],
  ['°F', (forecast) => (forecast.hourly_units.temperature_2m = '°F'), '°C'],
  ['no humidity', (forecast) => delete forecast.hourly.relative_humidity_2m, 'relative_humidity_2m'],
  ['an unknown time zone', (forecast) => (forecast.timezone = 'Mars/Olympus'), 'time zone'],
  ['arrays of different lengths', (forecast) => forecast.hourly.precipitation.shift(), 'length'],
  ['hours out of order', (forecast) => forecast.hourly.time.reverse(), 'order'],
  ['nothing but nulls', (forecast) => forecast.hourly.temperature_2m.fill(null), 'no usable hour'],
])('a reply with %s is refused, with the reason', (_, change, reason) => {
  expect(() => snapshotAfter(change)).toThrow(reason);
});

test('any damage to a reply ends in a valid snapshot or a refusal', () => {
  const columns = ['time', 'temperature_2m', 'relative_humidity_2m', 'wind_speed_10m', 'precipitation'];
  const path = fc.oneof(
    fc.tuple(fc.constantFrom('timezone', 'utc_offset_seconds', 'hourly', 'hourly_units')),
    fc.tuple(fc.constantFrom('hourly', 'hourly_units'), fc.constantFrom(...columns)),
    fc.tuple(fc.constant('hourly'), fc.constantFrom(...columns), fc.constantFrom(0, NOON, 23 * 24 - 1)),
  );
  const label = fc.constantFrom('0000-01-01T00:00', '9999-12-31T23:59', '2026-02-30T00:00', '2026-07-20T12:00Z', '2026-07-20T12:30');

  fc.assert(
    fc.property(path, fc.oneof(fc.jsonValue(), fc.integer(), label), (keys, value) => {
      const damage = (forecast) => (keys.slice(0, -1).reduce((part, key) => part[key], forecast)[keys.at(-1)] = value);
      try {
        weatherSnapshotSchema.parse(snapshotAfter(damage));
      } catch (error) {
        expect(error).toBeInstanceOf(UpstreamError);
      }
    }),
    { seed: 2, numRuns: 250 },
  );
});

import { estimateRisk, forecastRisk } from '@/shared/domain/risk/estimate';
import { levelOf } from '@/shared/domain/risk/result';
import { countRecentSightings } from '@/shared/domain/risk/sightings';
import places from '@test/fixtures/risk-cases.json';
import { hourOfToday, riskInput } from '@test/support/riskInput';

const scoreOf = (options) => estimateRisk(riskInput(options))?.score;
const factorsOf = (options) => estimateRisk(riskInput(options)).factors.map(({ labelKey, delta }) => `${labelKey} ${delta}`);

test.each(places)('every case that a separate program worked out for $weather.timeZone agrees', ({ weather, cases }) => {
  for (const { score, week, ...given } of cases) {
    const input = { ...given, weather, at: new Date(given.at) };
    const ourWeek = Object.fromEntries(forecastRisk(input).map((day) => [day.date, day.score]));
    expect({ ...given, score: estimateRisk(input)?.score ?? null, week: ourWeek }).toEqual({ ...given, score, week });
  }
});

test('levels change at 25, 50 and 75', () => {
  expect([24, 25, 49, 50, 74, 75].map(levelOf)).toEqual(['low', 'moderate', 'moderate', 'high', 'high', 'very_high']);
});

test('28 °C at 70% reads as warm +75 and humid +13', () => {
  expect(factorsOf({ hour: () => ({ rhPct: 70 }) })).toEqual(['warm 75', 'humid 13']);
});

test('a pin shows its +5 on a day at 100, and the cap takes it off again', () => {
  expect(factorsOf({ hour: () => ({ rhPct: 80 }), nearbyPins: 1 })).toEqual(['warm 75', 'humid 25', 'waterPins 5', 'capped -5']);
});

test('in frost, temperature is listed at zero, and pins and posts stop at 15 and 10', () => {
  const frost = { mode: 'tick', hour: () => ({ tempC: -3 }), nearbyPins: 9, districtPosts: 9 };
  expect(factorsOf(frost)).toEqual(['cold 0', 'terrainPins 15', 'sightings 10']);
});

test('forest is 2.8 times urban', () => {
  const spring = { mode: 'tick', hour: () => ({ tempC: 20, rhPct: 51 }) };
  expect([scoreOf({ ...spring, habitat: 'urban' }), scoreOf({ ...spring, habitat: 'forest' })]).toEqual([30, 84]);
});

test('rain counts for exactly 72 hours, and rain now wins over it', () => {
  const rainAt = (...hours) => scoreOf({ hour: (hour) => ({ precipMm: hours.includes(hour) ? 5 : 0 }) });
  expect([rainAt(9 - 73), rainAt(9 - 72), rainAt(8), rainAt(8, 9)]).toEqual([50, 60, 60, 40]);
});

test('fifty hours of 0.1 mm make 5 mm', () => {
  expect(scoreOf({ hour: (hour) => ({ precipMm: hour >= -50 && hour < 0 ? 0.1 : 0 }) })).toBe(60);
});

test('the season is cool below a mean high of 18 °C, from 14 days before to 6 after, and warm when unknown', () => {
  expect(scoreOf({ day: (day) => ({ tMaxC: day >= -14 && day <= 6 ? 17.9 : 40 }) })).toBe(20);
  expect(scoreOf({ day: () => ({ tMaxC: 18 }) })).toBe(50);
  expect(scoreOf({ day: () => null })).toBe(50);
});

test('dawn and dusk raise the score, and 11:00 to 13:59 lowers it', () => {
  expect([3, 5, 10.99, 11, 13.99, 14, 19].map((hour) => scoreOf({ at: hourOfToday(hour) }))).toEqual([50, 60, 50, 35, 35, 50, 60]);
});

test('a missing hour gives no score, and a day without its midday is left out', () => {
  const input = riskInput({ hour: (hour) => (hour === 9 || hour === 36 ? null : {}) });
  expect(estimateRisk(input)).toBeNull();
  expect(forecastRisk(input).map(({ date }) => date.slice(8))).toEqual(['21', '23', '24', '25', '26', '27']);
});

test('mosquito sightings count for 7 days, and tick sightings for 30', () => {
  const posts = [1, 7, 8, 30, 31].map((days) => ({ createdAt: hourOfToday(-24 * days).toISOString() }));
  expect(countRecentSightings(posts, 'mosquito', hourOfToday(0))).toBe(2);
  expect(countRecentSightings(posts, 'tick', hourOfToday(0))).toBe(4);
});

import { execFileSync } from 'node:child_process';

import fc from 'fast-check';

import { HABITATS } from '@/shared/domain/place';
import { estimateRisk, forecastRisk } from '@/shared/domain/risk/estimate';
import { MODES } from '@stillgrass/contract/mode';
import { hourOfToday, riskInput } from '@test/support/riskInput';

const tenths = (min, max) => fc.noBias(fc.integer({ min: min * 10, max: max * 10 })).map((value) => value / 10);
const reading = fc.record({
  tempC: tenths(-10, 45),
  rhPct: tenths(0, 100),
  windKmh: tenths(0, 40),
  precipMm: fc.oneof(fc.constant(0), tenths(0, 1)),
});
const inputs = fc
  .record({
    readings: fc.array(reading, { minLength: 1, maxLength: 9 }),
    tMaxC: tenths(5, 35),
    where: fc.record({ lat: tenths(-90, 90), lon: tenths(-180, 180), timeZone: fc.constantFrom(...Intl.supportedValuesOf('timeZone')) }),
    at: tenths(0, 48).map(hourOfToday),
    mode: fc.constantFrom(...MODES),
    habitat: fc.constantFrom(...HABITATS),
    nearbyPins: fc.nat(6),
    districtPosts: fc.nat(6),
  })
  .map(({ readings, tMaxC, where, ...rest }) => {
    const input = riskInput({ ...rest, hour: (hour) => readings.at(hour % readings.length), day: () => ({ tMaxC }) });
    return { ...input, weather: { ...input.weather, ...where } };
  });

const resultsOf = (input) => [estimateRisk(input), ...forecastRisk(input)];
const holdsForEveryResult = (predicate) =>
  fc.assert(
    fc.property(inputs, (input) => resultsOf(input).every(predicate)),
    { seed: 7, numRuns: 200 },
  );

test('a score is a whole number from 0 to 100', () => {
  holdsForEveryResult(({ score }) => Number.isInteger(score) && score >= 0 && score <= 100);
});

test('the factors add up to the score, and only temperature may be zero', () => {
  holdsForEveryResult(
    ({ score, factors }) =>
      factors.reduce((sum, { delta }) => sum + delta, 0) === score && factors.slice(1).every(({ delta }) => delta !== 0),
  );
});

// Jest cannot change its own time zone, so each phone is a process of its own.
const PHONE = `
  const { estimateRisk, forecastRisk } = require('./src/shared/domain/risk/estimate.ts');
  const inputs = JSON.parse(require('node:fs').readFileSync(0, 'utf8')).map((input) => ({ ...input, at: new Date(input.at) }));
  const results = inputs.map((input) => [estimateRisk(input), ...forecastRisk(input)]);
  console.log(JSON.stringify({ offset: new Date('2027-01-01').getTimezoneOffset(), results }));
`;

test.each([
  ['Pacific/Kiritimati', -840],
  ['America/St_Johns', 210],
])('a phone in %s gets the same results', (TZ, offset) => {
  const sample = fc.sample(inputs, { seed: 11, numRuns: 40 });
  const reply = execFileSync(process.execPath, ['--require', 'tsx/cjs', '--eval', PHONE], {
    input: JSON.stringify(sample),
    env: { ...process.env, TZ },
    encoding: 'utf8',
  });
  expect(JSON.parse(reply)).toEqual({ offset, results: sample.map(resultsOf) });
});

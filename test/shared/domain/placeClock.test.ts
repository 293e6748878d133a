import fc from 'fast-check';

import { HOUR_MS, MINUTE_MS } from '@/shared/domain/calendar';
import { placeDateAt, placeHourAt, placeTimeOn } from '@/shared/domain/placeClock';

const zones = fc.constantFrom(...Intl.supportedValuesOf('timeZone'));
const instants = fc.date({ min: new Date('2026-01-01'), max: new Date('2029-01-01'), noInvalidDate: true });

const ours = (zone, at) => `${placeDateAt(zone, at)} ${String(placeHourAt(zone, at)).padStart(2, '0')}`;
const intl = (timeZone, at) => at.toLocaleString('sv-SE', { timeZone }).slice(0, 13);

test('the date and hour agree with Intl in any zone', () => {
  fc.assert(
    fc.property(zones, instants, (zone, at) => ours(zone, at) === intl(zone, at)),
    { seed: 1, numRuns: 300 },
  );
});

test.each([
  ['America/New_York', '2027-11-07T06:00Z'],
  ['America/St_Johns', '2027-03-14T05:30Z'],
  ['Australia/Lord_Howe', '2027-10-02T15:30Z'],
  ['America/Santiago', '2027-09-05T04:00Z'],
])('they agree on both sides of a clock change in %s', (zone, change) => {
  for (let minutes = -91; minutes <= 90; minutes += 7) {
    const at = new Date(Date.parse(change) + minutes * MINUTE_MS);
    expect(ours(zone, at)).toBe(intl(zone, at));
  }
});

test('midday is found on the day of a clock change, and across the date line', () => {
  expect(placeTimeOn('Pacific/Auckland', '2027-04-03', 12)).toEqual(new Date('2027-04-02T23:00Z'));
  expect(placeTimeOn('Pacific/Auckland', '2027-04-04', 12)).toEqual(new Date('2027-04-04T00:00Z'));
  expect(placeTimeOn('Pacific/Kiritimati', '2027-04-04', 12)).toEqual(new Date('2027-04-03T22:00Z'));
});

test('two weeks of hours ask Intl about four instants at most', () => {
  const format = jest.spyOn(Intl.DateTimeFormat.prototype, 'format', 'get');
  for (let hour = 0; hour < 14 * 24; hour++) placeDateAt('Asia/Kathmandu', new Date(Date.parse('2031-05-05') + hour * HOUR_MS));
  expect(format.mock.calls.length).toBeGreaterThan(0);
  expect(format.mock.calls.length).toBeLessThanOrEqual(4);
  format.mockRestore();
});

test('a phone that knows a zone only by its former name still keeps its clock', () => {
  const { DateTimeFormat } = Intl;
  const oldPhone = jest.spyOn(Intl, 'DateTimeFormat').mockImplementation((locale, options) => {
    if (options.timeZone === 'Asia/Kolkata') throw new RangeError('Incorrect timeZone information provided');
    return new DateTimeFormat(locale, options);
  });
  jest.isolateModules(() => {
    const freshClock = jest.requireActual('@/shared/domain/placeClock');
    expect(freshClock.placeTimeOn('Asia/Kolkata', '2027-04-04', 12)).toEqual(new Date('2027-04-04T06:30Z'));
  });
  oldPhone.mockRestore();
});

test("a zone that the phone has never heard of goes by the phone's clock", () => {
  expect(placeTimeOn('America/Newly_Split', '2027-04-10', 12)).toEqual(new Date(2027, 3, 10, 12));
});

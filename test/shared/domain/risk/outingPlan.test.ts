import { isOutingOver } from '@/shared/domain/outing';
import { bestOutingDay, outingDays } from '@/shared/domain/risk/outingPlan';
import { hourOfToday, riskInput } from '@test/support/riskInput';

function weekOf(options) {
  const mosquito = riskInput(options);
  return outingDays({ mosquito, tick: { ...mosquito, mode: 'tick' } });
}

test('the calmest hours are in daylight, even when the night is calmer', () => {
  const [, tomorrow] = weekOf({ hour: (hour) => (hour % 24 < 5 ? { tempC: 2 } : {}) });
  expect(tomorrow.calmestHours).toMatchObject({ from: hourOfToday(24 + 11), to: hourOfToday(24 + 14) });
});

test('hours that have passed are not offered', () => {
  expect(weekOf({ at: hourOfToday(12.5) })[0].calmestHours).toMatchObject({ from: hourOfToday(12) });
  expect(weekOf({ at: hourOfToday(20) })[0].calmestHours).toBe('noDaylight');
});

test('a day of frost has no hour calmer than another', () => {
  expect(weekOf({ hour: () => ({ tempC: -2 }) })[1].calmestHours).toBe('steady');
});

test('the best day has the lowest estimates, and the chosen day wins a tie', () => {
  const dryThursday = weekOf({ hour: (hour) => (Math.floor(hour / 24) === 4 ? { rhPct: 25 } : {}) });
  expect(bestOutingDay(dryThursday, dryThursday[2]).date).toBe('2027-03-25');

  const even = weekOf({});
  expect(bestOutingDay(even, even[2])).toBe(even[2]);
});

test('today is not the best day once its sun has set', () => {
  const days = weekOf({ at: hourOfToday(20), hour: (hour) => (hour < 24 ? { rhPct: 25 } : {}) });
  expect(bestOutingDay(days, days[0]).date).toBe('2027-03-22');
});

test('an outing is over after the day of its second body check', () => {
  const outing = { id: 'a', placeId: 'home', date: '2027-03-21' };
  expect([isOutingOver(outing, '2027-03-22'), isOutingOver(outing, '2027-03-23')]).toEqual([false, true]);
});

import { addDays } from '@/shared/domain/calendar';
import { countdownOf, larvaDaysFor, larvaDueAt, larvaReminderAt, restartPin } from '@/shared/domain/larva';
import { aPin } from '@test/support/pins';

const TODAY = '2026-07-10';
const day = (offset, tMinC, tMaxC) => ({ date: addDays(TODAY, offset), tMinC, tMaxC, precipSumMm: 0 });
const weekAt = (meanC) => [0, 1, 2, 3, 4, 5, 6].map((offset) => day(offset, meanC - 4, meanC + 4));
// It is still the day before in UTC.
const daysFor = (daily) => larvaDaysFor({ daily, timeZone: 'Asia/Kolkata' }, new Date(`${TODAY}T01:00+05:30`));

const july = (date, hour = 18, minute = 0) => new Date(2026, 6, date, hour, minute);
const pin = aPin({ lastResetAt: july(10).toISOString() });

test.each([
  [26, 7],
  [25, 7],
  [24.9, 10],
  [20, 10],
  [19.9, 14],
  [-5, 14],
])('a week at %d °C gives %d days', (meanC, days) => {
  expect(daysFor(weekAt(meanC))).toBe(days);
});

test('only today and the next six days set the count', () => {
  expect(daysFor([day(-1, -40, -40), ...weekAt(25), day(7, -40, -40)])).toBe(7);
  expect(daysFor([day(0, 26, 26), day(6, 16, 16)])).toBe(10);
});

test('with no weather, or only old weather, the count is 7 days', () => {
  expect(larvaDaysFor(undefined, july(10))).toBe(7);
  expect(daysFor([day(-3, 5, 5)])).toBe(7);
});

test('the reminder comes two days before the count reaches zero', () => {
  expect(larvaReminderAt(pin)).toEqual(july(15));
  expect(larvaDueAt(pin)).toEqual(july(17));
});

test.each([
  [july(10), 'waiting', 7],
  [july(15, 17, 59), 'waiting', 3],
  [july(15), 'due', 2],
  [july(17, 17, 59), 'due', 1],
  [july(17), 'overdue', 0],
  [july(30), 'overdue', 0],
])('at %s the pin is %s with %d days left', (now, stage, daysLeft) => {
  expect(countdownOf(pin, now)).toMatchObject({ stage, daysLeft });
});

test('a clock set back by hours shows no more than the full count, and one set back by days asks for a check', () => {
  expect(countdownOf(pin, july(9, 19)).daysLeft).toBe(7);
  expect(countdownOf(pin, july(1))).toMatchObject({ stage: 'overdue', daysLeft: 0 });
});

test('resolved pins and terrain have no countdown', () => {
  expect(countdownOf({ ...pin, status: 'resolved' }, july(12))).toBeNull();
  expect(countdownOf(restartPin({ ...pin, mode: 'tick' }, 7, july(10)), july(12))).toBeNull();
});

test('a restart counts from now in today’s warmth, and reopens a resolved pin', () => {
  const restarted = restartPin({ ...pin, status: 'resolved' }, 10, july(20));

  expect(restarted).toMatchObject({ status: 'active', createdAt: pin.createdAt });
  expect(larvaReminderAt(restarted)).toEqual(july(28));
});

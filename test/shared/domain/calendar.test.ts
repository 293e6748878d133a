import fc from 'fast-check';

import { addDays, daysBetween, phoneDateAt, phoneTimeOn, weekdayOf } from '@/shared/domain/calendar';

test('days are added across a leap day and a new year', () => {
  expect(addDays('2028-02-28', 2)).toBe('2028-03-01');
  expect(addDays('2027-01-01', -1)).toBe('2026-12-31');
});

test('Sunday is weekday 0', () => {
  expect(weekdayOf('2027-01-10')).toBe(0);
});

test('counting days undoes adding them, and any hour of a date is on that date', () => {
  fc.assert(
    fc.property(fc.integer({ min: -4000, max: 4000 }), fc.integer({ min: 0, max: 23 }), (days, hour) => {
      const date = addDays('2027-01-07', days);
      expect(daysBetween('2027-01-07', date)).toBe(days);
      expect(phoneDateAt(phoneTimeOn(date, hour))).toBe(date);
    }),
    { seed: 1 },
  );
});

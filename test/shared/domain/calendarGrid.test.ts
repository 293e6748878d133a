import fc from 'fast-check';

import { addDays, weekdayOf } from '@/shared/domain/calendar';
import { monthOf, weeksOf } from '@/shared/domain/calendarGrid';

test('a month ends on its last day, in a leap February and in December too', () => {
  expect(monthOf('2028-02-10')).toEqual({ from: '2028-02-01', to: '2028-02-29' });
  expect(monthOf('2027-12-31')).toEqual({ from: '2027-12-01', to: '2027-12-31' });
});

test('every day appears once, under its weekday, whichever day starts the week', () => {
  fc.assert(
    fc.property(fc.nat(3000), fc.nat(40), fc.nat(6), (start, length, firstWeekday) => {
      const from = addDays('2027-01-01', start);
      const weeks = weeksOf({ from, to: addDays(from, length) }, firstWeekday);
      expect(weeks.flat().filter(Boolean)).toEqual(Array.from({ length: length + 1 }, (_, day) => addDays(from, day)));
      expect((firstWeekday + weeks[0].indexOf(from)) % 7).toBe(weekdayOf(from));
      expect(weeks.every((week) => week.length === 7 && week.some(Boolean))).toBe(true);
    }),
    { seed: 1 },
  );
});

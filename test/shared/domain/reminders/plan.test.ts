import fc from 'fast-check';

import { addDays, DAY_MS, HOUR_MS, phoneDateAt } from '@/shared/domain/calendar';
import { larvaReminderAt } from '@/shared/domain/larva';
import { planReminders } from '@/shared/domain/reminders/plan';
import { aBite } from '@test/support/bites';
import { aPin } from '@test/support/pins';
import { inTimeZone } from '@test/support/timeZone';

/** A Thursday. Times without a Z are on the phone's clock. */
const NOW = '2027-06-10T12:00';
const NOTHING = { weekly: null, afterRainEnabled: true, larvaEnabled: true, homeDays: [], pins: [], bites: [], outings: [] };

const plan = (input, now = NOW) => planReminders({ ...NOTHING, ...input, now: new Date(now) });
const onClock = ({ fireAt }) => `${phoneDateAt(fireAt)}T${fireAt.toTimeString().slice(0, 5)}`;
const times = (input, now) => plan(input, now).upcoming.map(onClock);
const due = (input, now) => plan(input, now).due.map(({ type, refIds }) => [type, ...refIds]);
const pinSaved = (id, at, rest) => aPin({ id, lastResetAt: new Date(at).toISOString(), ...rest });

describe('the weekly reminder', () => {
  const weekly = { weekday: 0, hour: 10 };

  test('is one reminder that the system repeats, on Sunday too', () => {
    expect(times({ weekly })).toEqual(['2027-06-13T10:00']);
    expect(plan({ weekly }).upcoming[0].repeat).toEqual(weekly);
  });

  test('moves to the next week at the very minute that it fires', () => {
    expect(times({ weekly }, '2027-06-13T09:59')).toEqual(['2027-06-13T10:00']);
    expect(times({ weekly }, '2027-06-13T10:00')).toEqual(['2027-06-20T10:00']);
    expect(plan({ weekly }, '2027-06-13T10:00').due.map(onClock)).toEqual(['2027-06-13T10:00']);
  });

  test('keeps its hour for later weeks when a clock change skips that hour', () =>
    inTimeZone('Europe/Berlin', () => {
      const [next] = plan({ weekly: { weekday: 0, hour: 2 } }, '2027-03-26T12:00').upcoming;
      expect([onClock(next), next.repeat.hour]).toEqual(['2027-03-28T03:00', 2]);
    }));
});

describe('the after-rain reminder', () => {
  const homeDays = [5, 4.9, 30].map((precipSumMm, day) => ({ date: addDays('2027-06-10', day), precipSumMm }));

  test('comes at 08:00 after each day with 5 mm or more, unless it is turned off', () => {
    expect(times({ homeDays })).toEqual(['2027-06-11T08:00', '2027-06-13T08:00']);
    expect(times({ homeDays, afterRainEnabled: false })).toEqual([]);
  });

  test('stays due for three days', () => {
    expect(due({ homeDays }, '2027-06-16T07:59')).toEqual([['after_rain']]);
    expect(due({ homeDays }, '2027-06-16T08:00')).toEqual([]);
  });
});

describe('the larva reminder', () => {
  test('comes two days before zero, and once more at zero', () => {
    expect(times({ pins: [pinSaved('a', NOW)] })).toEqual(['2027-06-15T12:00', '2027-06-17T12:00']);
  });

  test('is not planned for terrain or a resolved pin, or when it is turned off', () => {
    expect(times({ pins: [pinSaved('a', NOW, { status: 'resolved' }), pinSaved('b', NOW, { mode: 'tick', larvaDays: null })] })).toEqual(
      [],
    );
    expect(times({ pins: [pinSaved('a', NOW)], larvaEnabled: false })).toEqual([]);
  });

  test('is shared by the pins of one day, at the earliest of their times, and does not come again that day', () => {
    const pins = [pinSaved('late', '2027-06-09T23:59'), pinSaved('early', '2027-06-09T07:30'), pinSaved('next', '2027-06-10T00:00')];
    expect(plan({ pins }).upcoming[0]).toMatchObject({ fireAt: new Date('2027-06-14T07:30'), refIds: ['early', 'late'] });
    expect(times({ pins }, '2027-06-14T08:00')[0]).toBe('2027-06-15T00:00');
  });

  test('stays due for every pin that has not been emptied, however old', () => {
    const pins = [pinSaved('old', '2027-01-01T10:00'), pinSaved('due', '2027-06-05T10:00'), pinSaved('fresh', NOW)];
    expect(due({ pins })).toEqual([['larva', 'old', 'due']]);
  });

  test('covers each of 200 pins in time, with at most one a day', () => {
    const pins = Array.from({ length: 200 }, (_, n) =>
      pinSaved(`${n}`, Date.parse(NOW) - (n * HOUR_MS) / 2, { larvaDays: [7, 10, 14][n % 3] }),
    );
    const { upcoming } = plan({ pins });
    expect(new Set(upcoming.map(({ fireAt }) => phoneDateAt(fireAt))).size).toBe(upcoming.length);
    for (const pin of pins) {
      const early = larvaReminderAt(pin) - upcoming.find(({ refIds }) => refIds.includes(pin.id)).fireAt;
      expect(early >= 0 && early < DAY_MS).toBe(true);
    }
  });
});

describe('the symptom reminder', () => {
  test('comes at 09:00 on each of the 30 days after a bite, unless it is closed', () => {
    expect(times({ bites: [aBite()] })).toEqual(Array.from({ length: 30 }, (_, day) => `${addDays('2027-06-11', day)}T09:00`));
    expect(times({ bites: [aBite({ closed: true })] })).toEqual([]);
  });

  test('comes once a day for three open bites', () => {
    const bites = ['2027-05-20', '2027-06-01', '2027-06-10'].map((bittenAt) => aBite({ id: bittenAt, bittenAt }));
    expect(times({ bites })).toEqual(times({ bites: [aBite()] }));
    expect(plan({ bites }).upcoming[0].refIds).toHaveLength(3);
  });

  test("is due from 09:00 for the bites that lack today's entry", () => {
    const bites = [aBite({ id: 'blank' }), aBite({ id: 'filled', symptomLog: [{ date: '2027-06-12', symptoms: [] }] })];
    expect(due({ bites }, '2027-06-12T08:59')).toEqual([]);
    expect(due({ bites }, '2027-06-12T09:00')).toEqual([['symptom', 'blank']]);
    expect(due({ bites }, '2027-07-11T09:00')).toEqual([]);
  });
});

test('the outings of a day share a body check that evening and one the next morning, which is due until that day ends', () => {
  const outings = ['a', 'b'].map((id) => ({ id, placeId: id, date: '2027-06-12' }));
  expect(times({ outings })).toEqual(['2027-06-12T19:00', '2027-06-13T08:00']);
  expect(due({ outings }, '2027-06-13T23:59')).toEqual([['body_check', 'a', 'b']]);
  expect(due({ outings }, '2027-06-14T00:00')).toEqual([]);
});

test('only the soonest 60 are handed on', () => {
  const outings = Array.from({ length: 40 }, (_, day) => ({ id: `${day}`, placeId: 'home', date: addDays('2027-07-19', -day) }));
  const planned = times({ outings });
  expect([planned.length, planned[0], planned.at(-1)]).toEqual([60, '2027-06-10T19:00', '2027-07-10T08:00']);
});

test.each([
  ['Europe/Berlin', '2027-03-25'],
  ['America/Los_Angeles', '2027-11-04'],
  ['America/Santiago', '2027-09-02'],
  ['Australia/Lord_Howe', '2027-04-01'],
])('in %s, times of day hold across the clock change after %s', (zone, date) =>
  inTimeZone(zone, () => {
    const now = `${date}T17:45`;
    const { upcoming } = plan({ weekly: { weekday: 1, hour: 6 }, pins: [pinSaved('a', now)], bites: [aBite({ bittenAt: date })] }, now);
    expect(upcoming.at(-1).fireAt.getTimezoneOffset()).not.toBe(new Date(now).getTimezoneOffset());
    expect(new Set(upcoming.map((each) => `${each.type} ${onClock(each).slice(11)}`))).toEqual(
      new Set(['weekly 06:00', 'larva 17:45', 'symptom 09:00']),
    );
  }),
);

test("after a flight from Auckland to Los Angeles, a bite's last reminder keeps its date and hour", async () => {
  const last = () => plan({ bites: [aBite()] }, '2027-06-15T00:00Z').upcoming.at(-1).fireAt;
  expect(await inTimeZone('Pacific/Auckland', last)).toEqual(new Date('2027-07-10T09:00+12:00'));
  expect(await inTimeZone('America/Los_Angeles', last)).toEqual(new Date('2027-07-10T09:00-07:00'));
});

test.each(['Asia/Kathmandu', 'America/Santiago', 'Pacific/Kiritimati'])('in %s, any plan lies ahead, in order, with one weekly', (zone) =>
  inTimeZone(zone, () => {
    const offsets = fc.array(fc.integer({ min: -40 * DAY_MS, max: 40 * DAY_MS }), { maxLength: 30, size: 'max' });
    const weeklyTime = fc.record({ weekday: fc.nat(6), hour: fc.nat(23) });
    const holds = fc.property(fc.nat(365 * 24), weeklyTime, offsets, (hours, weekly, offsetsMs) => {
      const now = Date.parse(NOW) + hours * HOUR_MS;
      const dates = offsetsMs.map((ms) => phoneDateAt(new Date(now + ms)));
      const records = {
        homeDays: [...new Set(dates)].map((date) => ({ date, precipSumMm: 9 })),
        pins: offsetsMs.map((ms, id) => pinSaved(`${id}`, now + ms)),
        bites: dates.map((bittenAt, id) => aBite({ id: `${id}`, bittenAt })),
        outings: dates.map((date, id) => ({ id: `${id}`, placeId: 'home', date })),
      };
      const { upcoming } = plan({ weekly, ...records }, now);

      expect(upcoming.every(({ fireAt }, index) => fireAt > now && fireAt >= (upcoming[index - 1]?.fireAt ?? 0))).toBe(true);
      expect(new Set(upcoming.map(({ id }) => id)).size).toBe(upcoming.length);
      expect(upcoming.filter(({ type }) => type === 'weekly').map(({ fireAt }) => fireAt.getDay())).toEqual([weekly.weekday]);
    });
    fc.assert(holds, { seed: 3 });
  }),
);

import fc from 'fast-check';

import { currentDayOf, dayNumberOf, SYMPTOMS } from '@/shared/domain/bite';
import { draftOf, latestBiteDate, problemsOf, trimDraft } from '@/shared/domain/biteDraft';
import { historyOf } from '@/shared/domain/biteHistory';
import { mostPressingFirst, statusOf } from '@/shared/domain/biteStatus';
import { canRecordOn, dayStatusOf, raisesAlarm, symptomsOn, urgencyOf, withAnswer } from '@/shared/domain/biteSymptoms';
import { addDays } from '@/shared/domain/calendar';
import { aBite } from '@test/support/bites';

const bite = aBite();
const day = (number) => addDays(bite.bittenAt, number);

describe('the watch', () => {
  test('runs to the end of day 30, unless it is closed', () => {
    expect([0, 30, 31].map((number) => statusOf(bite, day(number)))).toEqual(['due', 'due', 'ended']);
    expect(statusOf(aBite({ closed: true }), day(3))).toBe('closed');
  });

  test('counts whole days across both clock changes', () => {
    expect(dayNumberOf(aBite({ bittenAt: '2027-03-13' }), '2027-03-29')).toBe(16);
    expect(dayNumberOf(aBite({ bittenAt: '2027-10-30' }), '2027-11-08')).toBe(9);
  });

  test('stays on day 0 when a flight puts today before the bite', () => {
    expect(currentDayOf(bite, day(-1))).toBe(day(0));
    expect(statusOf(bite, day(-1))).toBe('due');
    expect([-1, 0, 1].map((number) => canRecordOn(bite, day(number), day(-1)))).toEqual([false, true, false]);
  });

  test('lists a bite with symptoms first, then those still to be recorded today, newest first', () => {
    const later = aBite({ bittenAt: day(2) });
    const recorded = withAnswer(later, day(3), 'none', true);
    const feverish = withAnswer(bite, day(1), 'fever', true);
    expect(mostPressingFirst([recorded, bite, later, feverish], day(3))).toEqual([feverish, later, bite, recorded]);
  });
});

describe('the symptom log', () => {
  test('tells "no symptoms" from "not recorded"', () => {
    const fever = withAnswer(bite, day(1), 'fever', true);
    const none = withAnswer(fever, day(1), 'none', true);
    expect([bite, fever, none].map((each) => dayStatusOf(each, day(1)))).toEqual(['unrecorded', 'symptoms', 'none']);
    expect(withAnswer(fever, day(1), 'fever', false)).toEqual(bite);
    expect(withAnswer(none, day(1), 'none', false)).toEqual(bite);
  });

  test.each(SYMPTOMS)('%s alone calls for care', (symptom) => {
    expect(urgencyOf(withAnswer(bite, day(1), symptom, true))).toBe(symptom === 'bleeding' ? 'emergency' : 'facility');
  });

  test('a day without symptoms neither raises the warning nor lifts it', () => {
    expect(urgencyOf(withAnswer(bite, day(2), 'none', true))).toBeNull();
    expect(urgencyOf(withAnswer(withAnswer(bite, day(1), 'rash', true), day(2), 'none', true))).toBe('facility');
  });

  test("a day's first symptom raises the alarm, and so does bleeding after it", () => {
    const feverish = withAnswer(bite, day(1), 'fever', true);
    expect(['none', 'headache', 'bleeding'].map((answer) => raisesAlarm(feverish, day(1), answer))).toEqual([false, false, true]);
    expect(raisesAlarm(feverish, day(2), 'headache')).toBe(true);
  });

  test('takes missed days and a late rash, but not tomorrow', () => {
    expect([3, 45, 46].map((number) => canRecordOn(bite, day(number), day(45)))).toEqual([true, true, false]);
  });

  test('lets a record be corrected after the date has gone back behind it', () => {
    expect(canRecordOn(withAnswer(bite, day(4), 'fever', true), day(4), day(3))).toBe(true);
  });
});

describe('the history', () => {
  test('joins days in a row with the same record, and keeps missed days apart from clear ones', () => {
    const symptomLog = [
      { date: day(0), symptoms: [] },
      { date: day(1), symptoms: [] },
      { date: day(4), symptoms: ['fever'] },
    ];
    expect(historyOf(aBite({ symptomLog }), day(4))).toEqual([
      { from: day(0), to: day(1), symptoms: [] },
      { from: day(2), to: day(3), symptoms: null },
      { from: day(4), to: day(4), symptoms: ['fever'] },
    ]);
  });

  test('counts no missed days after day 30', () => {
    expect(historyOf(bite, day(400))).toEqual([{ from: day(0), to: day(30), symptoms: null }]);
  });

  test("shows every record once, on its own date, wherever the bite's date and today are moved", () => {
    const date = fc.integer({ min: -40, max: 70 }).map(day);
    const answers = fc.array(fc.tuple(date, fc.constantFrom(...SYMPTOMS, 'none'), fc.boolean()), { size: 'medium' });
    fc.assert(
      fc.property(answers, date, date, (given, bittenAt, today) => {
        const recorded = given.reduce((each, answer) => withAnswer(each, ...answer), bite);
        const history = historyOf({ ...recorded, bittenAt }, today);
        for (const entry of recorded.symptomLog) {
          const spans = history.filter(({ from, to }) => from <= entry.date && entry.date <= to);
          expect(spans.map((span) => span.symptoms)).toEqual([symptomsOn(recorded, entry.date)]);
        }
      }),
      { seed: 1 },
    );
  });
});

describe('the form', () => {
  const draft = draftOf(undefined, day(0));

  test('can be saved as it opens', () => {
    expect(problemsOf(draft, day(0))).toEqual([]);
  });

  test('refuses a future date, a blank name and too much text', () => {
    expect(problemsOf({ ...draft, bittenAt: day(1) }, day(0))).toEqual(['future_date']);
    expect(problemsOf({ ...draft, person: '  ' }, day(0))).toEqual(['missing_name']);
    expect(problemsOf({ ...draft, notes: '🐄'.repeat(500) }, day(0))).toEqual([]);
    expect(problemsOf({ ...draft, notes: 'a'.repeat(501) }, day(0))).toEqual(['too_long']);
  });

  test('lets a saved bite keep a date that a flight has put in the future', () => {
    expect(problemsOf(draftOf(bite, day(-1)), latestBiteDate(bite, day(-1)))).toEqual([]);
  });

  test('drops stray spaces', () => {
    expect(trimDraft({ ...draft, person: ' Ayşe ', bodySite: 'Neck ' })).toMatchObject({ person: 'Ayşe', bodySite: 'Neck' });
  });
});

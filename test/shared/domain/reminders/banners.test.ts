import { bannersOf, typesToStart } from '@/shared/domain/reminders/banners';

const now = new Date('2027-06-12T12:00Z');
const [BEFORE, AFTER, NEXT_MONTH] = ['2027-06-01T00:00Z', '2027-06-12T10:00Z', '2027-07-12T12:00Z'];
const due = ['larva', 'after_rain', 'weekly'].map((type) => ({ id: type, type, refIds: [], fireAt: new Date('2027-06-12T09:00Z') }));

const marks = (times) => Object.entries(times).map(([id, settledAt]) => ({ id, settledAt }));
const banners = (times, ticks = []) => bannersOf(due, marks(times), ticks, now).map(({ type }) => type);

test('a new user hears nothing of the weeks and the rain before the first launch', () => {
  expect(typesToStart([], now)).toEqual(['weekly', 'after_rain']);
  expect(banners({})).toEqual(['larva']);
});

test('a banner shows for what fell due since its type was last settled', () => {
  expect(banners({ larva: AFTER, after_rain: BEFORE, weekly: AFTER })).toEqual(['after_rain']);
});

test('ticking a checklist item answers the reminders that lead to the checklist', () => {
  const started = { after_rain: BEFORE, weekly: BEFORE };
  expect(banners(started, [{ id: 'gutters', doneAt: BEFORE }])).toEqual(['larva', 'after_rain', 'weekly']);
  expect(banners(started, [{ id: 'gutters', doneAt: AFTER }])).toEqual(['larva']);
});

test('what was settled on a clock a month fast does not silence the month', () => {
  const times = { larva: NEXT_MONTH, after_rain: BEFORE, weekly: NEXT_MONTH };
  expect(banners(times, [{ id: 'gutters', doneAt: NEXT_MONTH }])).toEqual(['larva', 'after_rain']);
  expect(typesToStart(marks(times), now)).toEqual(['weekly']);
});

import { DAY_MS } from '@/shared/domain/calendar';
import { checklistItems, doneItems } from '@/shared/domain/checklist';
import { protectionScore } from '@/shared/domain/protection';
import text from '@/shared/i18n/locales/en/checklist.json';

const now = new Date('2027-06-10T12:00Z');
const tickedAgo = (id, ms) => ({ id, doneAt: new Date(now.getTime() - ms).toISOString() });
const doneIds = (mode, ...marks) => doneItems(mode, marks, now).map(({ id }) => id);

test('there are 12 items for mosquitoes and 10 for ticks, each with its own id and words', () => {
  const [mosquito, tick] = [checklistItems('mosquito'), checklistItems('tick')];
  expect([mosquito.length, tick.length]).toEqual([12, 10]);
  expect([...mosquito, ...tick].map(({ id }) => id)).toEqual(Object.keys(text.items));
});

test('a recurring item lapses at exactly 7 days, and a lasting fix never does', () => {
  const marks = [tickedAgo('saucers', 7 * DAY_MS - 1), tickedAgo('buckets', 7 * DAY_MS), tickedAgo('tires', 400 * DAY_MS)];
  expect(doneIds('mosquito', ...marks)).toEqual(['saucers', 'tires']);
});

test('an item ticked since the minute began is done, but not one ticked on a clock a month fast', () => {
  expect(doneIds('mosquito', tickedAgo('saucers', -59_000), tickedAgo('buckets', -30 * DAY_MS))).toEqual(['saucers']);
});

test("the other mode's items and unknown ones do not count", () => {
  expect(doneIds('tick', tickedAgo('saucers', 0), tickedAgo('retired', 0), tickedAgo('shower', 0))).toEqual(['shower']);
});

test.each([
  [0, 10, 0],
  [4, 10, 40],
  [1, 12, 8],
  [2, 12, 17],
  [12, 12, 100],
])('%i of %i done scores %i', (done, total, score) => {
  expect(protectionScore(done, total)).toBe(score);
});

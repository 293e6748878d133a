import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { put } from '@/shared/queries/records';
import { outingsTable } from '@/shared/storage/outings';
import { placesTable } from '@/shared/storage/places';
import { controlForeground } from '@test/support/foreground';
import { ACCRA, aDevice, aPostIn } from '@test/support/posts';
import { createTestServices, HOME } from '@test/support/testServices';

import { FOREST, OUTING, savedKeys, startApp } from './support/phone';
import { fillBite, fillPin, fillPost, open, tap } from './support/user';

controlForeground();
// Each write of a save costs two launches.
jest.setTimeout(180_000);

/** Lets so many writes through, to any store or to the server. The later ones never happen and never end. */
function dieAfter(writes, { sqlite, notifier, photos, community }) {
  const calls = [
    [sqlite, ['execAsync', 'runAsync']],
    [AsyncStorage, ['setItem', 'removeItem']],
    [notifier, ['replaceAll']],
    [photos, ['remove']],
    [community, ['createPost', 'reportPost']],
  ].flatMap(([owner, names]) => names.map((name) => ({ owner, name, call: owner[name] })));

  let left = writes;
  for (const { owner, name, call } of calls) owner[name] = (...args) => (left-- > 0 ? call(...args) : new Promise(() => {}));

  return async function bury() {
    for (const { owner, name, call } of calls) owner[name] = call;
    // What SQLite does by itself on opening a file that was left in a transaction.
    await sqlite.execAsync('ROLLBACK').catch(() => {});
    return left < 0;
  };
}

/** Kills the app at each write of a save in turn, and gives the different things that it then finds on starting again. */
async function outcomesOfKilling({ records, prepare, button, inspect }) {
  const outcomes = new Set();
  for (let writes = 0, wasKilled = true; wasKilled; writes++) {
    const app = await startApp({ records, services: await createTestServices() });
    await prepare(app);
    const bury = dieAfter(writes, app);
    await tap(button);
    wasKilled = await bury();

    await app.restart();
    outcomes.add(JSON.stringify(await inspect(app)));
    screen.unmount();
  }
  return [...outcomes].map((outcome) => JSON.parse(outcome));
}

describe('killed between any two writes', () => {
  test.each([
    ['pins', (app) => fillPin(app, { ...HOME, notes: 'By the shed' }), 'larva', 2],
    ['bites', () => fillBite('By the shed'), 'symptom', 30],
  ])('a save to %s is whole and reminds, or never happened', async (table, prepare, type, reminders) => {
    const inspect = async (app) => [(await app.rows(table)).map(({ notes }) => notes), app.reminders(type).length];

    expect(await outcomesOfKilling({ prepare, button: 'Save', inspect })).toEqual([
      [[], 0],
      [['By the shed'], reminders],
    ]);
  });

  test('a place goes with its outings, reminders and saved answers, or all of them stay', async () => {
    const outcomes = await outcomesOfKilling({
      records: [put(placesTable, FOREST), put(outingsTable, OUTING)],
      prepare: () => open('/places/forest').then(() => tap('Delete place')),
      button: 'Delete',
      inspect: async (app) => ({
        rows: [...(await app.rows('places')), ...(await app.rows('outings'))].length,
        reminders: app.reminders('body_check').length,
        answers: (await savedKeys(/6\.25|kibi/)).length,
      }),
    });

    expect(outcomes).toEqual([
      { rows: 2, reminders: 2, answers: 2 },
      { rows: 0, reminders: 0, answers: 0 },
    ]);
  });

  test('a post is still a draft with its photo, or goes up once and leaves nothing behind', async () => {
    const outcomes = await outcomesOfKilling({
      prepare: () => fillPost('Larvae'),
      button: 'Post',
      inspect: async (app) => ({
        draft: JSON.parse(await AsyncStorage.getItem('draft')).state.caption,
        photos: app.photos.files.size,
        outbox: (await app.rows('own_posts')).map((row) => row.sync_state),
        onServer: app.community.stored().map(({ caption }) => caption),
      }),
    });

    expect(outcomes).toEqual([
      { draft: 'Larvae', photos: 1, outbox: [], onServer: [] },
      { draft: '', photos: 0, outbox: ['sent'], onServer: ['Larvae'] },
    ]);
  });

  test('a report both counts and hides the post, or does neither', async () => {
    const outcomes = await outcomesOfKilling({
      async prepare({ community }) {
        await community.createPost(aPostIn(ACCRA), aDevice());
        await open('/community');
        await tap('Post options');
      },
      button: 'Report',
      inspect: ({ community }) => [community.stored()[0].reportCount, screen.queryAllByText('1 post in this district').length],
    });

    expect(outcomes).toEqual([
      [0, 1],
      [1, 0],
    ]);
  });
});

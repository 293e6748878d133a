import { screen } from '@testing-library/react-native';

import { DAY_MS } from '@/shared/domain/calendar';
import { put } from '@/shared/queries/records';
import { bitesTable } from '@/shared/storage/bites';
import { checklistTable } from '@/shared/storage/checklist';
import { outingsTable } from '@/shared/storage/outings';
import { pinsTable } from '@/shared/storage/pins';
import { placesTable } from '@/shared/storage/places';
import { aBite } from '@test/support/bites';
import { controlForeground } from '@test/support/foreground';
import { aPin } from '@test/support/pins';
import { ACCRA, aDevice, aPostIn } from '@test/support/posts';
import { HOME } from '@test/support/testServices';

import { FOREST, OUTING, scoresShown, startApp } from './support/phone';
import { fillBite, open, openTab, tap, wait } from './support/user';

const comeBackAfter = controlForeground();
const moveClock = (days) => comeBackAfter(days * DAY_MS).then(() => wait());

test.each([30, -30])('a launch on a clock %d days off, with no server, costs no record, weather, post or reminder', async (days) => {
  const records = [
    put(pinsTable, aPin(HOME)),
    put(bitesTable, aBite()),
    put(checklistTable, { id: 'gutters', doneAt: new Date().toISOString() }),
    put(placesTable, FOREST),
    put(outingsTable, OUTING),
  ];
  const app = await startApp({ records, settings: { mode: 'tick' } });
  await app.community.createPost(aPostIn({ ...ACCRA, mode: 'tick' }), aDevice());
  await tap('Refresh weather');
  const read = async () => [scoresShown(), app.notifier.scheduled, await Promise.all(records.map(({ table }) => app.rows(table)))];
  const before = await read();
  expect(scoresShown()).toEqual([69, 100, 69]);

  app.weather.reachable = false;
  app.community.setTrouble({ unreachable: true });
  await moveClock(days);
  await app.restart();
  expect(scoresShown()).toEqual([]);

  await moveClock(-days);
  expect(await read()).toEqual(before);
  await app.restart();
  expect(await read()).toEqual(before);
});

describe('once a clock that was a month ahead is put right', () => {
  test('posts that were fetched meanwhile do not pass for fresh', async () => {
    const app = await startApp();
    await moveClock(30);
    jest.setSystemTime(Date.now() - 30 * DAY_MS);
    await app.community.createPost(aPostIn(ACCRA), aDevice());
    await moveClock(0);

    expect(screen.getByText('1 post in this district')).toBeOnTheScreen();
  });

  test('a pin that was emptied meanwhile asks to be checked, and does not keep quiet for five weeks', async () => {
    const app = await startApp({ path: '/pins/pin-1', records: [put(pinsTable, aPin(HOME))] });
    await moveClock(30);
    await tap('Emptied/checked');
    await moveClock(-30);
    await openTab('/');

    await tap('Standing water to check');
    expect(screen.getByText('Overdue')).toBeOnTheScreen();
    await tap('Emptied/checked');
    expect(app.reminders('larva').map(({ id }) => id)).toEqual(['larva:2027-06-15', 'larva:2027-06-17']);
  });

  test('a bite that was logged meanwhile reminds from the next morning', async () => {
    const app = await startApp();
    await moveClock(30);
    await fillBite('');
    await tap('Save');
    await moveClock(-30);

    expect(app.reminders('symptom')[0].id).toBe('symptom:2027-06-11:9');
  });

  test('an outing that seemed over when another was planned is still there', async () => {
    const app = await startApp({ records: [put(placesTable, FOREST), put(outingsTable, OUTING)] });
    await moveClock(30);
    await open('/outings/new');
    await tap('Save outing');
    await moveClock(-30);

    expect(app.reminders('body_check').filter(({ subject }) => subject.refId === OUTING.id)).toHaveLength(2);
  });
});

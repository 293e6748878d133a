import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { put } from '@/shared/queries/records';
import { bitesTable } from '@/shared/storage/bites';
import { outingsTable } from '@/shared/storage/outings';
import { pinsTable } from '@/shared/storage/pins';
import { placesTable } from '@/shared/storage/places';
import { aBite } from '@test/support/bites';
import { controlForeground } from '@test/support/foreground';
import { aPin } from '@test/support/pins';
import { createTestServices, HOME } from '@test/support/testServices';

import { FOREST, OUTING, savedKeys, startApp } from './support/phone';
import { control, fillBite, fillHome, fillPin, fillPlace, fillPost, open, tap, type, wait } from './support/user';

controlForeground();

const records = [put(placesTable, FOREST), put(outingsTable, OUTING), put(bitesTable, aBite()), put(pinsTable, aPin())];
const expectOnSettings = () => expect(screen.getByText('Delete all my data')).toBeOnTheScreen();

async function doubleTap(name) {
  const target = control(name);
  await act(async () => [target, target].forEach((each) => fireEvent.press(each)));
  await wait();
}

describe('a double tap', () => {
  test.each([
    ['pins', (app) => fillPin(app, { ...HOME, notes: '' }), 'Save'],
    ['bites', () => fillBite('Itchy'), 'Save'],
    ['places', () => fillPlace(FOREST), 'Save'],
    ['outings', () => open('/outings/new'), 'Save outing'],
    ['own_posts', () => fillPost('Larvae'), 'Post'],
  ])('adds one row to %s', async (table, fill, button) => {
    const app = await startApp();
    await fill(app);
    await doubleTap(button);

    expect(await app.rows(table)).toHaveLength(1);
  });

  test('opens one screen', async () => {
    await startApp({ path: '/settings' });
    await open('/bites');
    await doubleTap('Log tick bite');
    await tap('Back', 'Back');

    expectOnSettings();
  });
});

test.each([
  ['/pins/pin-1', ['Delete']],
  ['/bites/bite-1', ['Delete', 'Delete']],
  ['/outings/new', ['Save outing']],
  ['/outings/trip', ['Cancel outing']],
])('going back from %s in mid-save leaves the user where they went', async (path, buttons) => {
  const app = await startApp({ path: '/settings', records });
  await open(path);
  const finishSave = app.holdNextSave();
  await tap(...buttons, 'Back');
  await finishSave();

  expectOnSettings();
});

test('a link with a bad id or date gives a screen with a way on, and saves nothing bad', async () => {
  const app = await startApp({ records });
  const links = {
    "/pins/'%3B--": 'This pin has been deleted',
    '/bites/%00/edit': 'This bite is no longer in the log',
    '/posts/__proto__': 'This post is not available',
    '/outings/forest': 'This outing is no longer planned.',
    '/outings/undefined/body-check': 'Body check',
    '/places/home': 'Add a place',
    '/day/2027-02-30?placeId=gone': 'Plan an outing',
    '/outings/new?placeId=gone&date=yesterday&date=1999-01-01': 'Save outing',
  };
  for (const [link, text] of Object.entries(links)) {
    await open(link);
    expect(control(text)).toBeOnTheScreen();
  }

  await tap('Save outing');
  expect(await app.rows('outings')).toMatchObject([OUTING, { placeId: 'home', date: '2027-06-11' }]);
  await open('/guide/constructor');
  expect(screen.getByRole('tab', { name: 'Guide', selected: true })).toBeOnTheScreen();
});

describe('pasted text', () => {
  const BROKEN = 'Behind\0 the shed \ud83e🦟';

  test('loses only its NUL and half emoji, in a record and in a post', async () => {
    const app = await startApp();
    await fillBite(BROKEN);
    await tap('Save');
    await fillPost(BROKEN);
    await tap('Post');

    expect(await app.rows('bites')).toMatchObject([{ notes: 'Behind the shed 🦟' }]);
    expect(app.community.stored()).toMatchObject([{ caption: 'Behind the shed 🦟' }]);
  });

  test('of megabytes is refused with its size, and leaves the draft as it was', async () => {
    await startApp();
    await fillPost('Larvae');
    await type('Caption', 'x'.repeat(3_000_280));

    expect(screen.getByText('3,000,000 characters too long')).toBeOnTheScreen();
    expect(JSON.parse(await AsyncStorage.getItem('draft')).state.caption.slice(0, 9)).toBe('Larvae');
    await type('Caption', 'Larvae!');
    expect(screen.queryByText(/too long/)).toBeNull();
  });

  test('that looks like a placeholder stays text inside a sentence', async () => {
    const name = '$t(common.home) {{name}} $& <b>';
    await startApp({ path: '/places/forest', records: [put(placesTable, { ...FOREST, name })] });
    await tap('Delete place');

    expect(screen.getByText(name, { exact: false })).toHaveTextContent(/^Delete/);
  });

  test('that shows nothing is no name for a place or a person', async () => {
    await startApp();
    await fillPlace({ ...FOREST, name: ' \u200b\u200f\u3000' });
    await tap('Save');
    expect(control('Give the place a name.')).toBeOnTheScreen();

    await open('/bites/new');
    await tap('Someone else');
    await type('Name', '\u200b\n');
    await tap('Save');
    expect(control(/^Enter a name/)).toBeOnTheScreen();
  });
});

describe('a deleted place', () => {
  const deleteForest = () => open('/places/forest').then(() => tap('Delete place', 'Delete'));

  test('leaves the screens that were open on it, and nothing saved', async () => {
    await startApp({ path: '/day/2027-06-12?placeId=forest', records });
    await open('/outings/trip');
    await deleteForest();
    expect(screen.getByText('This outing is no longer planned.')).toBeOnTheScreen();

    await act(async () => router.back());
    expect(screen.queryByText('Atewa')).toBeNull();
    expect(await savedKeys(/6\.25|kibi/)).toEqual([]);
  });

  test('gets no reminders back from a late Undo of its cancelled outing', async () => {
    const app = await startApp({ path: '/outings/trip', records });
    await tap('Cancel outing');
    await deleteForest();
    await tap('Undo');

    expect(app.reminders('body_check')).toEqual([]);
  });

  test('is not brought back by a geocoder that answers during the deletion', async () => {
    const services = await createTestServices();
    let answer;
    services.geocoder.findLocality.mockReturnValue(new Promise((resolve) => (answer = resolve)));
    const app = await startApp({ services, records: [put(placesTable, { ...FOREST, districtKey: 'grid:62:-6' })] });

    const finishSave = app.holdNextSave();
    await deleteForest();
    await act(async () => answer({ name: 'Kibi', countryCode: 'GH' }));
    await finishSave();

    expect(await app.rows('places')).toEqual([]);
  });
});

test('after many moves, only the last home has saved weather and posts', async () => {
  await startApp();
  for (const lat of [7.5, 8.5, 9.5]) {
    await tap('Tick', 'Mosquito');
    await fillHome({ lat, lon: -1.5 });
    await tap('Set as home');
  }

  expect((await savedKeys(/weather|sightings/)).sort()).toEqual([expect.stringContaining('95:-15'), expect.stringContaining('9.5,-1.5')]);
});

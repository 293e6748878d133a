import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { queuePost } from '@/shared/domain/outbox';
import { put } from '@/shared/queries/records';
import { ownPostsTable } from '@/shared/storage/ownPosts';
import { pinsTable } from '@/shared/storage/pins';
import { aPin } from '@test/support/pins';
import { ACCRA, aPostIn } from '@test/support/posts';
import { renderApp } from '@test/support/renderApp';
import { createTestServices } from '@test/support/testServices';

const press = async (name) => userEvent.press(await screen.findByRole('button', { name }));
const pinRows = (app) => app.sqlite.getAllAsync('SELECT id FROM pins', []);
const firstLaunch = () => screen.findByRole('button', { name: 'Continue' });

async function deleteEverything() {
  await press('Delete all my data');
  await press('Delete everything');
}

test('with a post out and the server unreachable, waiting deletes nothing and wiping anyway leaves the post to expire', async () => {
  const records = [
    put(pinsTable, aPin()),
    put(ownPostsTable, { ...queuePost(aPostIn(ACCRA), new Date()), syncState: 'failed', mayHaveArrived: true }),
  ];
  const app = await renderApp({ path: '/settings', records });
  app.community.setTrouble({ unreachable: true });

  await deleteEverything();
  await press('Wait');
  expect(await pinRows(app)).toHaveLength(1);
  await waitFor(() => expect(app.notifier.scheduled).not.toEqual([]));

  await deleteEverything();
  await press('Erase this phone anyway');
  await firstLaunch();
  expect([await pinRows(app), app.notifier.scheduled]).toEqual([[], []]);
});

test('someone who never posted needs no connection, and the caches go too', async () => {
  const app = await renderApp({ path: '/settings', records: [put(pinsTable, aPin())] });
  app.community.setTrouble({ unreachable: true });
  await deleteEverything();
  await firstLaunch();

  expect(await pinRows(app)).toEqual([]);
  expect(app.system.clearCaches).toHaveBeenCalled();
});

test('weather and a district that arrive after the wipe are not saved', async () => {
  const services = await createTestServices();
  const lateAnswers = [];
  const late = (answer) => () => new Promise((resolve) => lateAnswers.push(() => resolve(answer)));
  services.weather.fetchSnapshot = late(services.weather.snapshot);
  services.geocoder.findLocality.mockImplementation(late({ name: 'Accra', countryCode: 'GH' }));
  await renderApp({ path: '/settings', services, settings: { districtKey: null } });
  await deleteEverything();
  await firstLaunch();

  expect(lateAnswers).toHaveLength(2);
  await act(async () => lateAnswers.forEach((arrive) => arrive()));
  expect(await AsyncStorage.getAllKeys()).toEqual(['settings']);
  expect(await AsyncStorage.getItem('settings')).not.toContain('accra');
});

test('a wipe that fails halfway says so, and can be finished', async () => {
  const services = await createTestServices();
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  jest.spyOn(services.photos, 'clear').mockRejectedValueOnce(new Error('The folder is busy'));
  await renderApp({ path: '/settings', services });
  await deleteEverything();
  await press('Finish deleting');

  expect(await firstLaunch()).toBeOnTheScreen();
});

import AsyncStorage from '@react-native-async-storage/async-storage';

import { controlForeground } from '@test/support/foreground';

import { scoresShown, startApp } from './support/phone';
import { fillPost, open, tap } from './support/user';

controlForeground();

test('a post can still be deleted on the server after the settings, and the device id in them, are lost', async () => {
  const app = await startApp();
  await fillPost('Larvae');
  await tap('Post');
  expect(app.community.stored()).toHaveLength(1);

  await AsyncStorage.clear();
  await app.restart();
  await tap('Continue', 'Continue', 'Use my location');
  await open('/settings');
  await tap('Delete all my data', 'Delete everything');

  expect([app.community.stored(), await app.rows('author')]).toEqual([[], []]);
});

test('saved answers that cannot be read are fetched again', async () => {
  const app = await startApp({ settings: { mode: 'tick' } });
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  AsyncStorage.getAllKeys.mockRejectedValueOnce(new Error('Row too big to fit into CursorWindow'));
  await app.restart();

  expect(scoresShown()).toEqual([66]);
});

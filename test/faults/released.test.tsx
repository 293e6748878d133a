import { readFileSync } from 'node:fs';

import { screen } from '@testing-library/react-native';

import { useDraft } from '@/shared/state/draft';
import { useModeration } from '@/shared/state/moderation';
import { useReminderPrompt } from '@/shared/state/reminderPrompt';
import { useSettings } from '@/shared/state/settings';
import storage from '@test/fixtures/released/app-1.0.0/async-storage.json';
import { controlForeground } from '@test/support/foreground';
import { createTestServices } from '@test/support/testServices';
import { inTimeZone } from '@test/support/timeZone';

import { scoresShown, startApp } from './support/phone';
import { open, openTab, tap } from './support/user';

const DEVICE = { deviceId: 'b71615ee-5539-4b9f-9f22-c9bc3194593e' };
const KEPT_PHOTOS = [
  'e79ded96-a3f6-442f-9ceb-b28da9e6f966',
  'f0717297-6e79-4047-b7fb-c0f131052b66',
  'f0d770eb-9dd2-4f08-b784-9b819fcd0a12',
];

controlForeground();

const stateOf = (store) => JSON.parse(storage[store]).state;
const missingOf = (...texts) => texts.filter((text) => screen.queryAllByText(text, { exact: false }).length === 0);

/** Opens the sample where and when it was written. */
function withSample({ reachable }, check) {
  return inTimeZone('Africa/Accra', async () => {
    jest.setSystemTime(Date.parse('2027-06-10T15:10Z'));
    const services = await createTestServices();
    await services.sqlite.execAsync(readFileSync('test/fixtures/released/app-1.0.0/sqlite.sql', 'utf8'));
    for (const id of KEPT_PHOTOS) await services.photos.pick('camera', id);
    for (const call of ['createPost', 'reportPost', 'deletePost']) jest.spyOn(services.community, call);
    services.community.setTrouble({ unreachable: !reachable });
    services.weather.reachable = false;
    services.config.fetchConfig.mockReturnValue(new Promise(() => {}));

    await check(await startApp({ services, storage, settings: null }));
  });
}

describe('what version 1.0.0 stored', () => {
  test('gives the same choices, scores and reminders, with no server', () =>
    withSample({ reachable: false }, async (app) => {
      const stores = { settings: useSettings, moderation: useModeration, draft: useDraft, reminderPrompt: useReminderPrompt };
      for (const [name, store] of Object.entries(stores)) expect(store.getState()).toMatchObject(stateOf(name));

      // Home's 89 is 78 for its weather and pasture, 5 for a pin, and 6 for the two posts that are neither hidden nor blocked.
      expect(scoresShown()).toEqual([89, 56, 89]);
      expect(missingOf("Rừng O'Brien 🌲", 'Friday 11 June', 'Fixed weather', '72 °F')).toEqual([]);
      expect(['larva', 'symptom', 'body_check', 'after_rain'].map((type) => app.reminders(type).length)).toEqual([2, 29, 2, 9]);
      expect(app.reminders('larva')[0].fireAt).toBe('2027-06-18T15:00:00.360Z');
      expect(app.reminders('weekly')).toMatchObject([{ repeat: { weekday: 0, hour: 18 } }]);
      expect(await app.photos.list()).toEqual(KEPT_PHOTOS);

      // A banner needs the stored time from which banners count.
      jest.setSystemTime(Date.parse('2027-06-11T08:30Z'));
      await app.restart();
      expect(missingOf('Check after rain')).toEqual([]);
    }));

  test('shows every record with its text as it was typed', () =>
    withSample({ reachable: false }, async () => {
      const pages = {
        '/pins/e74fb4c4-0cd1-4383-b67b-0f0880fd7caa': ['Tire', '10 days left', `<img src=x> '); DROP TABLE pins; -- "\\ পুরনো টায়ার 🦟`],
        '/pins/f1f2f755-a79f-41c9-bcfb-6df08ddade2b': ['Gutter', 'Reopen', '雨どい', '5.60500, -0.18800'],
        '/pins/21193c3a-21c9-48c0-90fe-fbc7f6e9c7f9': ['Tall grass', 'लंबी घास'],
        '/bites/d4cf6f8c-3081-44fc-8046-08775d731d22/summary': [
          'عائشة',
          '왼쪽 무릎',
          '{{count}} $t(common.home) %s ?1',
          'No symptoms',
          'Fever',
          'Bleeding',
        ],
        '/bites/27fdb479-f70e-4e3f-acc0-9d7aa9ef5ac8': ['Contact with livestock blood', 'Reopen'],
        '/posts/8d06da62-824c-4399-8cd1-6c3619ec1a3e': ['Köpeğin kulağında', 'Sent', 'On the map'],
        '/posts/mine': ['<b>マダニ</b>', 'daily limit', 'گھاس میں چیچڑ', 'Pending'],
        '/settings/blocked': ['Купите таблетки'],
      };
      for (const [path, texts] of Object.entries(pages)) {
        await open(path);
        expect(missingOf(...texts)).toEqual([]);
      }

      await openTab('/checklist');
      expect(screen.getByRole('checkbox', { checked: true })).toHaveTextContent(/Shower soon/);
      await tap('Mosquito');
      expect(screen.getByRole('checkbox', { checked: true })).toHaveTextContent(/Gutters/);
      await openTab('/community');
      expect(missingOf('水桶里的孑孓')).toEqual([]);
    }));

  test('sends the post, the report and the deletion that were waiting, as the same device', () =>
    withSample({ reachable: true }, ({ community }) => {
      expect(community.createPost.mock.calls).toMatchObject([
        [{ caption: 'گھاس میں چیچڑ', districtKey: 'accra-gh', cell: '56:-2' }, DEVICE],
      ]);
      expect(community.reportPost.mock.calls).toMatchObject([['55400f1d-33d9-4fcf-847e-4ada64f6901a', DEVICE]]);
      expect(community.deletePost.mock.calls).toMatchObject([['35f1eceb-7f41-4970-9f97-22d676202291', DEVICE]]);
    }));
});

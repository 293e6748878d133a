import { createHttpCommunityApi } from '@/device/http/communityApi';

import { expect, test } from './support/flow';
import { scheduledNotifications } from './support/notifications';
import { openApp, openTab } from './support/phone';
import { addPin } from './support/pins';
import { KOCHI, openPostForm, postCard, submitPost } from './support/posts';

const SECRET = 'Behind the blue shed';

/** Reads the stores themselves, not what the app shows of them. */
const readStores = (page) =>
  page.evaluate(async (secret) => {
    async function holdsSecret(entry) {
      if (entry.kind === 'file') return (await (await entry.getFile()).text()).includes(secret);
      return (await Array.fromAsync(entry.values(), holdsSecret)).includes(true);
    }
    return {
      sqliteHoldsSecret: await holdsSecret(await navigator.storage.getDirectory()),
      photos: (await (await caches.open('photos')).keys()).length,
      keys: Object.keys(localStorage).filter((key) => !key.startsWith('preview:')),
      settings: JSON.parse(localStorage.settings).state,
    };
  }, SECRET);

test('"Delete all my data" empties every store, removes the posts from the server, and starts again as a new device', async ({
  page,
  server,
}) => {
  const feed = async () => (await createHttpCommunityApi(server.url).listPosts(KOCHI)).posts;
  await openApp(page, '/map');
  await addPin(page, { notes: SECRET });
  await page.goto('/bites/new');
  await page.getByRole('textbox', { name: 'Notes' }).fill(SECRET);
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('checkbox', { name: 'Fever' })).toBeVisible();

  await page.goto('/');
  await openTab(page, 'Community');
  await openPostForm(page);
  await submitPost(page, 'Already public');
  await expect(postCard(page, 'Already public')).toContainText('Sent');
  await page.route('**/v1/posts', (route) => route.request().method() === 'DELETE' && route.continue());
  await page.getByRole('button', { name: 'New post' }).click();
  await Promise.all([page.waitForRequest((request) => request.method() === 'POST'), submitPost(page, 'Stuck in flight')]);
  await expect(postCard(page, 'Stuck in flight')).toContainText('Pending');

  const [post] = await feed();
  const before = await readStores(page);
  expect(before).toMatchObject({ sqliteHoldsSecret: true, photos: 1, keys: expect.arrayContaining([expect.stringContaining('weather')]) });
  expect(await scheduledNotifications(page)).not.toEqual([]);

  await page.getByRole('button', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Delete all my data' }).click();
  await page.getByRole('button', { name: 'Delete everything' }).click();
  await page.getByRole('button', { name: 'Continue' }).click();

  const after = await readStores(page);
  expect(after).toMatchObject({ sqliteHoldsSecret: false, photos: 0, keys: ['settings'], settings: { homeLat: null, districtKey: null } });
  expect(after.settings.deviceId).not.toBe(before.settings.deviceId);
  expect(await scheduledNotifications(page)).toEqual([]);
  expect(await feed()).toEqual([]);
  expect((await page.request.get(post.photoPath)).status()).toBe(404);

  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('button', { name: 'Use my location' }).click();
  await expect(page.getByRole('tab', { name: 'Today', selected: true })).toBeVisible();
});

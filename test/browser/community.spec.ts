import sharp from 'sharp';

import { createHttpCommunityApi } from '@/device/http/communityApi';
import { MODES } from '@stillgrass/contract/mode';
import { aDevice, aPostIn } from '@test/support/posts';

import { expect, test } from './support/flow';
import { openApp, openTab, switchMode } from './support/phone';
import { chooseFile, KOCHI, openPostForm, postCard, submitPost } from './support/posts';
import { factorRows } from './support/today';

const sightingsRow = (page) => factorRows(page).filter({ hasText: 'sightings' });

test('acceptance 9: a post made offline is pending, and is sent on reconnect with no tap', async ({ page, context, newPhone }) => {
  await openApp(page, '/community');
  await expect(page.getByRole('heading', { name: 'No mosquito sightings yet' })).toBeVisible();
  await context.setOffline(true);
  await openPostForm(page);
  await submitPost(page, 'Larvae in a <b>tyre</b>');
  await expect(postCard(page, 'Larvae')).toContainText('Pending');

  await openTab(page, 'Today');
  await context.setOffline(false);
  await expect(sightingsRow(page)).toContainText('+3');
  await openTab(page, 'Community');
  await expect(postCard(page, 'Larvae')).toContainText('Sent');

  const neighbour = await newPhone();
  await openApp(neighbour);
  await expect(sightingsRow(neighbour)).toContainText('+3');
  await openTab(neighbour, 'Community');
  await neighbour.getByRole('button', { name: 'Larvae in a <b>tyre</b>' }).click();
  await expect(neighbour.getByRole('heading', { name: 'Mosquito sighting' })).toBeVisible();
});

test('acceptance 10: a profane caption is blocked with "Please rephrase.", and the draft is kept', async ({ page, server }) => {
  await openApp(page, '/community');
  await openPostForm(page);
  await submitPost(page, 'Fucking mosquitoes');
  await expect(page.getByRole('alert')).toHaveText('Please rephrase.');

  await page.reload();
  const caption = page.getByRole('textbox', { name: 'Caption' });
  await expect(caption).toHaveValue('Fucking mosquitoes');
  await caption.fill('These mosquitoes suck');
  await page.getByRole('button', { name: 'Post', exact: true }).click();
  await expect(page.getByRole('article')).toContainText('Sent');
  expect((await createHttpCommunityApi(server.url).listPosts(KOCHI)).posts).toMatchObject([{ caption: 'These mosquitoes suck' }]);
});

test("acceptance 11: blocking an author removes all of that author's posts, also after a restart", async ({ page, server }) => {
  const api = createHttpCommunityApi(server.url);
  const author = aDevice();
  await api.createPost(aPostIn(KOCHI, { caption: 'Larvae by the well' }), aDevice());
  await api.createPost(aPostIn(KOCHI, { caption: 'Buy pills' }), author);
  await api.createPost(aPostIn(KOCHI, { caption: 'Buy watches' }), author);
  await openApp(page, '/community');
  await expect(page.getByRole('article')).toHaveCount(3);

  await postCard(page, 'Buy watches').getByRole('button', { name: 'Post options' }).click();
  await page.getByRole('button', { name: /^Block/ }).click();
  await expect(page.getByRole('article')).toHaveText([/Larvae by the well/]);
  await page.reload();
  await expect(page.getByRole('article')).toHaveText([/Larvae by the well/]);
  await openTab(page, 'Today');
  await expect(sightingsRow(page)).toContainText('+3');

  await page.getByRole('button', { name: 'Settings', exact: true }).click();
  await page.getByRole('button', { name: 'Blocked authors' }).click();
  await postCard(page, 'Buy watches').getByRole('button', { name: 'Unblock' }).click();
  await page.goto('/community');
  await expect(page.getByRole('article')).toHaveCount(3);
});

test('a photo leaves the phone upright, small and without metadata, and a broken file is named', async ({ page }) => {
  const noise = { type: 'gaussian', mean: 128, sigma: 80 } as const;
  const sideways = await sharp({ create: { width: 1500, height: 1000, channels: 3, background: 'grey', noise } })
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '9/1 55/1 52/1' } })
    .jpeg()
    .toBuffer();
  await openApp(page, '/community');
  await openPostForm(page);
  await chooseFile(page, Buffer.from('not a picture'));
  await expect(page.getByRole('alert')).toContainText('That file could not be read as a photo.');

  const upload = page.waitForRequest((request) => request.method() === 'POST');
  await submitPost(page, 'Grass', sideways);
  const sent = await sharp(Buffer.from((await upload).postDataJSON().photo, 'base64')).metadata();
  expect(sent.format).toBe('jpeg');
  expect(sent.exif).toBeUndefined();
  expect(sent.height / sent.width).toBeCloseTo(1.5, 1);
  expect(sent.height).toBeLessThanOrEqual(1280);
  expect(sent.size).toBeLessThanOrEqual(250_000);
  await expect(postCard(page, 'Grass')).toContainText('Sent');
});

test('a mode switch opens the other feed at its top, and goes on to draw the rows below', async ({ page, server }) => {
  const api = createHttpCommunityApi(server.url);
  for (let number = 1; number <= 12; number++) {
    for (const mode of MODES) await api.createPost(aPostIn({ ...KOCHI, mode }, { caption: `${mode} ${number}.` }), aDevice());
  }
  await openApp(page, '/community');
  await postCard(page, 'mosquito 7.').scrollIntoViewIfNeeded();
  await expect(postCard(page, 'mosquito 12.')).not.toBeInViewport();

  for (const mode of ['Tick', 'Mosquito'] as const) {
    await switchMode(page, mode);
    await expect(postCard(page, `${mode} 12.`)).toBeInViewport();
    await postCard(page, `${mode} 7.`).scrollIntoViewIfNeeded();
  }
});

import { rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { mix, rumble, sine, toWav } from '@test/support/sound';

import { chromiumOptions } from './support/chromium';
import { expect, test } from './support/flow';
import { scheduledNotifications } from './support/notifications';
import { A_THURSDAY_NOON, cutOffServer, openApp } from './support/phone';

const wav = join(tmpdir(), `stillgrass-wingbeat-${process.pid}.wav`);

test.use({
  launchOptions: chromiumOptions(
    '--use-fake-device-for-media-stream',
    `--use-file-for-fake-audio-capture=${wav}`,
    '--deny-permission-prompts',
  ),
});

// As on a real recording, both the hum and the octave are louder than the wingbeat.
test.beforeAll(() => writeFileSync(wav, toWav(mix(rumble(1), sine(100, 0.3), sine(480, 0.04), sine(960, 0.08)))));
test.afterAll(() => rmSync(wav));

test('Listen reads a wingbeat from the microphone, and sends and stores nothing', async ({ page, context }) => {
  await context.grantPermissions(['microphone']);
  await cutOffServer(page);
  await page.clock.setSystemTime(A_THURSDAY_NOON);
  await openApp(page, '/guide', { districtKey: 'kochi-in' });
  // Scheduling the weekly reminder is the last thing that start-up writes.
  await expect.poll(() => scheduledNotifications(page)).not.toEqual([]);
  const stored = await context.storageState({ indexedDB: true });
  const requests: string[] = [];
  page.on('request', (request) => requests.push(`${request.method()} ${new URL(request.url()).pathname}`));

  await page.getByRole('button', { name: /Listen Experimental/ }).click();
  await expect(page.getByText('Not species identification.')).toBeVisible();
  await expect(page.getByText('480 Hz')).toBeVisible();
  await page.getByRole('button', { name: 'Stop listening' }).click();
  await expect(page.getByText('Microphone off')).toBeVisible();

  // The tabs behind this screen keep asking for what they show.
  expect(requests.filter((request) => !/^GET \/v1\/(weather|posts|config)$/.test(request))).toEqual([]);
  expect(await context.storageState({ indexedDB: true })).toEqual(stored);
});

test('without the microphone, Listen says why it is needed and offers the settings', async ({ page }) => {
  await openApp(page, '/listen');
  await expect(page.getByText('The microphone is needed')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Open settings' })).toBeVisible();
});

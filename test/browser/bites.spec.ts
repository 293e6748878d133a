import type { Page } from '@playwright/test';

import { expect, test } from './support/flow';
import { A_THURSDAY_NOON, openApp, openTab, switchMode } from './support/phone';

const button = (page: Page, name: string) => page.getByRole('button', { name });
const box = (page: Page, name: string) => page.getByRole('checkbox', { name });
const warning = (page: Page) => page.getByRole('alert').filter({ hasText: 'Go to the nearest health facility' });

test('acceptance 7: fever on a bite logged yesterday brings up the health-facility card', async ({ page }) => {
  await page.clock.setSystemTime(A_THURSDAY_NOON);
  await openApp(page, '/checklist', { mode: 'tick' });
  await button(page, 'Log tick bite').click();
  await page.getByRole('radio', { name: 'Yesterday' }).click();
  await button(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'Day 1 of 30' })).toBeVisible();
  await expect(warning(page)).toBeHidden();

  await box(page, 'Fever').click();
  await expect(warning(page)).toBeInViewport({ ratio: 1 });

  await page.goto('/');
  await switchMode(page, 'Mosquito');
  await button(page, 'Symptoms: get care').click();
  await expect(warning(page)).toBeVisible();
});

test('vomiting alone raises the card, in view on a small phone with no signal', async ({ page, context }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openApp(page, '/', { mode: 'tick' });
  await expect(button(page, 'I found a tick')).toBeVisible();
  await context.setOffline(true);
  await button(page, 'I found a tick').click();
  await button(page, 'Log this bite').click();
  await button(page, 'Save').click();

  await box(page, 'Nausea or vomiting').click();
  await expect(warning(page)).toBeInViewport({ ratio: 1 });
});

test('nothing about a bite is sent', async ({ page, context }) => {
  const sent: string[] = [];
  // The referer is the browser's own doing. A phone sends none.
  context.on('request', (request) =>
    sent.push(`${request.method()} ${request.url()} ${JSON.stringify({ ...request.headers(), referer: '' })}`),
  );
  await openApp(page, '/first-aid/tick');
  await button(page, 'Log this bite').click();
  await page.getByRole('radio', { name: 'Someone else' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Zeynep');
  await page.getByRole('textbox', { name: 'Where on the body' }).fill('Armpit');
  await page.getByRole('textbox', { name: 'Notes' }).fill('Shearing');
  await button(page, 'Save').click();
  await box(page, 'Bleeding').click();
  const biteId = page.url().split('/').at(-1);
  await warning(page).getByRole('button', { name: 'Show a health worker' }).click();
  await expect(page.getByRole('listitem')).toContainText(['Zeynep', 'Armpit', 'Shearing', 'Bleeding']);

  // A new launch, and the one tab that does talk to the server about people.
  await page.goto('/');
  await openTab(page, 'Community');
  await expect.poll(() => sent.join()).toContain('/v1/posts');

  const revealing = new RegExp(`zeynep|armpit|shearing|bleeding|${biteId}`, 'i');
  expect(sent.filter((request) => !request.startsWith('GET ') || revealing.test(request))).toEqual([]);
});

test.describe('on a phone that travels', () => {
  // Chromium takes one override of the zone at a time, and this flow sets its own.
  test.use({ timezoneId: '' });

  test('dates and day numbers hold from Auckland to Los Angeles, over midnight and over a clock change', async ({ page, context }) => {
    const chromium = await context.newCDPSession(page);
    await chromium.send('Emulation.setTimezoneOverride', { timezoneId: 'Pacific/Auckland' });
    await page.clock.install({ time: '2027-03-13T06:00+13:00' });
    await openApp(page, '/bites/new');
    await button(page, 'Save').click();
    await box(page, 'Headache').click();
    await expect(page.getByText(/^Today · Sat,? 13 Mar/)).toBeVisible();

    // Fourteen hours later it is 23:00 on the day before the bite.
    await chromium.send('Emulation.setTimezoneOverride', { timezoneId: 'America/Los_Angeles' });
    await page.clock.fastForward('14:00:00');
    await expect(page.getByText(/^Day 0 · Sat,? 13 Mar/)).toBeVisible();
    await expect(box(page, 'Headache')).toBeChecked();
    await button(page, 'Edit').click();
    await page.getByRole('textbox', { name: 'Notes' }).fill('Found at the airport');
    await button(page, 'Save').click();
    await expect(page.getByRole('heading', { name: 'Day 0 of 30' })).toBeVisible();

    // 14 March has 23 hours there.
    await page.clock.fastForward('47:30:00');
    await expect(page.getByRole('heading', { name: 'Day 1 of 30' })).toBeVisible();
    await page.clock.fastForward('30:00');
    await expect(page.getByRole('heading', { name: 'Day 2 of 30' })).toBeVisible();
    await expect(page.getByRole('radio', { name: '13 March: Symptoms' })).toBeVisible();
  });
});

import { expect, test } from './support/flow';
import { openApp, switchMode } from './support/phone';
import { gauge } from './support/today';

test('mode, units, theme and text size hold after a restart', async ({ page }) => {
  await openApp(page);
  await switchMode(page, 'Tick');
  await page.getByRole('button', { name: 'Settings' }).click();
  for (const choice of ['°F, mph, in', 'Dark', '200%']) await page.getByRole('radio', { name: choice }).click();
  await page.goto('/');

  await expect(gauge(page)).toHaveAccessibleName(/tick risk/);
  await expect(page.getByText(/^\d+ mph$/)).toBeVisible();
  const title = page.getByRole('heading', { name: 'Today', exact: true });
  await expect(title).toHaveCSS('color', 'rgb(236, 245, 239)');
  await expect(page.getByRole('radio', { name: 'Tick', exact: true }).getByText('Tick')).toHaveCSS('font-size', '30px');
});

test("moving home by name brings that place's weather and district", async ({ page }) => {
  await openApp(page);
  await page.getByRole('button', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Move home' }).click();
  await page.getByRole('textbox', { name: 'Place name or coordinates' }).fill('izmir');
  await page.getByRole('button', { name: 'Search' }).click();

  const requests = [page.waitForRequest('**/v1/weather?lat=38.4&lon=27.15'), page.waitForRequest(/\/v1\/posts\?.*district=izmir-tr/)];
  await page.getByRole('button', { name: 'Set as home' }).click();
  await Promise.all(requests);
  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
});

test.describe('on a server that names its operator', () => {
  test.use({ serverEnv: { CONTACT: 'help@stillgrass.example' } });

  test('About shows the contact', async ({ page }) => {
    await openApp(page, '/settings');
    await page.getByRole('button', { name: 'About Stillgrass' }).click();
    await expect(page.getByText('help@stillgrass.example')).toBeVisible();
  });
});

test('a second browser tab says why it waits, and starts once the first is closed', async ({ page, context }) => {
  const first = await context.newPage();
  await openApp(first);
  await expect(gauge(first)).toBeVisible();

  await page.goto('/');
  await expect(page.getByText('Stillgrass is open in another tab')).toBeVisible();
  await first.close();
  await expect(gauge(page)).toBeVisible();
});

test.describe('in the United States', () => {
  test.use({ locale: 'en-US' });

  test('the week starts on Sunday', async ({ page }) => {
    await openApp(page, '/settings/reminders');
    await page.getByRole('button', { name: /^Day/ }).click();
    await expect(page.getByRole('radio').first()).toHaveAccessibleName('Sunday');
  });
});

import { DAY_MS } from '@/shared/domain/calendar';
import { steadySnapshot } from '@test/support/fakes/weatherSource';

import { expect, test } from './support/flow';
import { scheduledNotifications, tapNextNotification } from './support/notifications';
import { A_THURSDAY_NOON, openApp, openTab } from './support/phone';
import { addPin, openPin } from './support/pins';

const button = (page, name) => page.getByRole('button', { name, exact: true });

async function daysToLarvaReminders(page) {
  const now = await page.evaluate(() => Date.now());
  return (await scheduledNotifications(page, 'larva')).map(({ fireAt }) => Number(((Date.parse(fireAt) - now) / DAY_MS).toFixed(2)));
}

async function reopenAfter(page, days) {
  await page.clock.setSystemTime(Date.now() + days * DAY_MS);
  await page.goto('/');
}

test('acceptance 4: a water pin at 26 °C reminds in 5 days, and "Emptied" moves that to 5 days from now', async ({ page }) => {
  await page.route('**/v1/weather?*', (route) => route.fulfill({ json: steadySnapshot({ tempC: 26 }) }));
  await openApp(page);
  await expect(page.getByRole('group', { name: '7-day forecast' })).toBeVisible();
  await openTab(page, 'Map');
  await addPin(page);
  await expect.poll(() => daysToLarvaReminders(page)).toEqual([5, 7]);

  await reopenAfter(page, 2);
  await openTab(page, 'Map');
  await openPin(page);
  expect(await daysToLarvaReminders(page)).toEqual([3, 5]);
  await button(page, 'Emptied/checked').click();
  await expect.poll(() => daysToLarvaReminders(page)).toEqual([5, 7]);

  await button(page, 'Removed for good').click();
  await expect.poll(() => daysToLarvaReminders(page)).toEqual([]);
});

test('six launches leave one weekly reminder, which comes on Sunday and opens the checklist', async ({ page }) => {
  const weeklyTimes = async () => (await scheduledNotifications(page, 'weekly')).map(({ repeat }) => repeat);
  await page.clock.setSystemTime(A_THURSDAY_NOON);
  await openApp(page, '/settings/reminders');
  await button(page, /^Day/).click();
  await page.getByRole('radio', { name: 'Sunday' }).click();
  await button(page, /^Time/).click();
  await page.getByRole('radio', { name: '18:00' }).click();

  for (let launch = 2; launch <= 6; launch++) {
    await page.goto('/');
    await expect(button(page, 'Settings')).toBeVisible();
  }
  await expect.poll(weeklyTimes).toEqual([{ weekday: 0, hour: 18 }]);

  await button(page, 'Settings').click();
  await tapNextNotification(page, 'weekly');
  await expect(page.getByRole('heading', { name: 'Protection Score' })).toBeVisible();
  await expect(page.getByRole('tablist', { includeHidden: true })).toHaveCount(1);
  expect(await weeklyTimes()).toHaveLength(1);
});

test.describe(() => {
  test.use({ notificationPermission: 'refusing' });

  test('with permission denied, a due reminder is a banner until the pin is emptied', async ({ page }) => {
    const banner = button(page, /^Standing water to check/);
    await openApp(page, '/map');
    await addPin(page);
    await page.getByRole('dialog', { name: 'Get reminders on time' }).getByRole('button', { name: 'Allow notifications' }).click();

    await reopenAfter(page, 6);
    await banner.click();
    await button(page, 'Emptied/checked').click();
    await button(page, 'Back').click();

    await expect(page.getByRole('tab', { name: 'Today', selected: true })).toBeVisible();
    await expect(banner).toBeHidden();
    expect(await scheduledNotifications(page)).toEqual([]);
  });
});

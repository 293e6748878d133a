import { expect } from './support/flow';
import { scheduledNotifications, tapNextNotification } from './support/notifications';
import { cutOffServer, openApp } from './support/phone';
import { springTest as test } from './support/springWeather';
import { forecastCells, readScore } from './support/today';

test.use({ timezoneId: 'Europe/Berlin' });

test('weekend trip: a forest is read with no signal, an outing is planned, its reminder opened and a bite logged', async ({ page }) => {
  const button = (name: string) => page.getByRole('button', { name, exact: true });
  const forestCard = page.getByRole('radio', { name: /^Eibsee woods/ });
  const savedWeather = () => page.evaluate(() => Object.keys(localStorage).filter((key) => key.includes('weather')));

  await openApp(page, '/', { mode: 'tick', habitat: 'urban', homeLat: 48.137, homeLon: 11.576, weeklyEnabled: false });
  await button('Add a place').click();
  await page.getByRole('textbox', { name: 'Place name or coordinates' }).fill('47,492 11,095');
  await button('Use this spot').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Eibsee woods');
  await page.getByRole('radio', { name: 'Forest' }).click();
  await button('Save').click();
  await expect(forestCard).toHaveAccessibleName(/84 out of 100/);
  await expect.poll(savedWeather).toHaveLength(2);

  await cutOffServer(page);
  await page.reload();
  expect(await readScore(page)).toBe(30);
  await forestCard.click();
  await expect.poll(() => readScore(page)).toBe(84);
  await expect(forecastCells(page)).toHaveCount(7);

  await button('Plan an outing').click();
  await expect(page.getByRole('img', { name: 'Estimated tick risk at midday: 84' })).toBeVisible();
  await expect(page.getByRole('img', { name: 'Estimated mosquito risk at midday: 40' })).toBeVisible();
  await button('Save outing').click();
  await expect.poll(() => scheduledNotifications(page, 'body_check')).toHaveLength(2);

  await tapNextNotification(page, 'body_check');
  await expect(page.getByRole('checkbox', { checked: false })).toHaveCount(6);
  await button('I found a tick').click();
  await button('Log this bite').click();
  await page.getByRole('radiogroup').last().getByRole('radio').first().click();
  await button('Save').click();
  await expect.poll(() => scheduledNotifications(page, 'symptom')).not.toEqual([]);

  await page.goto('/');
  await button('Manage places').click();
  expect(await scheduledNotifications(page, 'body_check')).toHaveLength(1);
  await page.getByRole('button', { name: /^Eibsee woods Forest/ }).click();
  await button('Delete place').click();
  await button('Delete').click();
  await expect(page.getByRole('heading', { name: 'Where are you going?' })).toBeVisible();
  await expect.poll(() => scheduledNotifications(page, 'body_check')).toEqual([]);
  await expect.poll(savedWeather).toHaveLength(1);
});

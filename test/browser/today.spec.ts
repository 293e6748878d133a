import { DAY_MS, MINUTE_MS } from '@/shared/domain/calendar';

import { expect, test } from './support/flow';
import { cutOffServer, goBack, openApp } from './support/phone';
import { springTest } from './support/springWeather';
import { factorRows, forecastCells, gauge, readScore } from './support/today';

// On some weekdays a jump of the clock would raise the weekly notification over the buttons.
const IN_TOWN = { mode: 'tick', habitat: 'urban', weeklyEnabled: false } as const;

test('acceptance 1: a fresh install with location allowed shows a score, its level, "Estimated" and seven days', async ({ page }) => {
  await page.goto('/');
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('radio', { name: 'Suburban' }).click();
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('button', { name: 'Use my location' }).click();

  await expect(gauge(page).getByText(/^\d+$/)).toBeInViewport();
  await expect(gauge(page).getByText(/^(Low|Moderate|High|Very high)$/)).toBeInViewport();
  await expect(gauge(page).getByText('Estimated')).toBeInViewport();
  await expect(forecastCells(page)).toHaveText(Array(7).fill(/\d.*Estimated/));

  await forecastCells(page).nth(2).click();
  await expect(gauge(page)).toHaveAccessibleName(/^Estimated mosquito risk at midday/);
  await expect(page.getByRole('radiogroup', { name: 'Day' }).getByRole('radio').nth(2)).toBeChecked();
});

springTest('acceptance 5: changing the habitat from urban to forest raises the tick score 2.8 times', async ({ page }) => {
  await openApp(page, '/', IN_TOWN);
  expect(await readScore(page)).toBe(30);

  await page.getByRole('button', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Habitat' }).click();
  await page.getByRole('radio', { name: 'Forest' }).click();
  await goBack(page);

  await expect.poll(() => readScore(page)).toBe(84);
  await expect(factorRows(page)).toHaveText([/\+71 warm/, /−11 dry air/, /\+24 habitatForest/]);
});

springTest('acceptance 8: offline, the saved score shows under a "Last updated" banner', async ({ page, context }) => {
  const banner = page.getByText(/^Last updated/);
  await openApp(page, '/', IN_TOWN);
  expect(await readScore(page)).toBe(30);
  await expect(banner).toBeHidden();

  await context.setOffline(true);
  await expect(banner).toBeVisible();
  await context.setOffline(false);
  await expect(banner).toBeHidden();

  await cutOffServer(page);
  await page.reload();
  await expect(banner).toBeVisible();
  expect(await readScore(page)).toBe(30);
});

springTest('weather saved three days ago scores today, through failed refreshes and restarts, until it runs out', async ({ page }) => {
  await openApp(page, '/', IN_TOWN);
  expect(await readScore(page)).toBe(30);

  await cutOffServer(page);
  await page.clock.setSystemTime(Date.now() + 3 * DAY_MS + MINUTE_MS);
  await page.reload();
  const refresh = page.getByRole('button', { name: 'Refresh weather' });
  await refresh.click();
  await expect(refresh).toBeEnabled();
  await page.reload();
  await expect(page.getByText('Last updated 3 days ago')).toBeVisible();
  expect(await readScore(page)).toBe(40);

  await page.clock.setSystemTime(Date.now() + 10 * DAY_MS);
  await page.reload();
  await expect(page.getByRole('heading', { name: 'The saved forecast has run out' })).toBeVisible();
  await expect(page.getByRole('img', { name: /^Estimated/ })).toHaveCount(0);
});

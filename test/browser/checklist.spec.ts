import { expect, test } from './support/flow';
import { openApp, openTab, switchMode } from './support/phone';

test('acceptance 6: four of the ten tick items give a Protection Score of 40', async ({ page }) => {
  const ring = page.getByRole('img', { name: /^Protection Score/ });
  const items = page.getByRole('checkbox');
  await openApp(page);
  await openTab(page, 'Checklist');
  await switchMode(page, 'Tick');
  await expect(items).toHaveCount(10);
  await expect(ring).toHaveText('0');

  for (const index of [0, 3, 6, 9]) await items.nth(index).check();
  await expect(ring).toHaveText('40');

  await page.getByRole('button', { name: 'Reset weekly' }).click();
  await expect(page.getByRole('button', { name: 'Undo' })).toBeVisible();
  await page.reload();
  await expect(ring).toHaveAccessibleName('Protection Score 10 out of 100. 1 of 10 done.');

  await page.getByRole('button', { name: 'Log tick bite' }).click();
  await expect(page).toHaveURL('/bites/new');
});

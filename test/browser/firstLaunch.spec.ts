import { expect, test } from './support/flow';
import { gauge } from './support/today';

test.use({ permissions: [] });

test('acceptance 2: with location denied, a point picked on the map gets a score', async ({ page }) => {
  await page.goto('/');
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('radio', { name: 'Grassland' }).click();
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('button', { name: 'Use my location' }).click();

  await expect(page.getByRole('heading', { name: 'Pick your home on the map' })).toBeVisible();
  const confirm = page.getByRole('button', { name: 'Use this place' });
  await expect(confirm).toBeDisabled();
  // The map's page takes a moment to start, and gives no sign of it.
  await expect(async () => {
    await page.getByTitle('Map').click({ position: { x: 150, y: 260 } });
    await expect(confirm).toBeEnabled({ timeout: 2000 });
  }).toPass();
  const [lat, lon] = (await page.getByText(/^-?\d+\.\d+.*, .*\d/).textContent()).match(/-?[\d.]+/g).map(Number);

  const weatherRequest = page.waitForRequest('**/v1/weather?*');
  await confirm.click();
  const asked = new URL((await weatherRequest).url()).searchParams;

  await expect(gauge(page)).toHaveAccessibleName(/^Estimated mosquito risk now: \d+ out of 100/);
  expect([Number(asked.get('lat')), Number(asked.get('lon'))]).toEqual([Math.round(lat * 20) / 20, Math.round(lon * 20) / 20]);
});

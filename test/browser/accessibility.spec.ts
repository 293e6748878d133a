import { findFlaws, findViolations, startWithAxe } from './support/flaws';
import { expect } from './support/flow';
import { tour, tourTest as test } from './support/tour/tour';

for (const colorScheme of ['light', 'dark'] as const) {
  test(`axe finds no WCAG A or AA violation on any ${colorScheme} screen`, async ({ page }) => {
    await page.emulateMedia({ colorScheme });
    await startWithAxe(page);

    expect(await tour(page, 'en', findViolations)).toEqual([]);
  });
}

test.describe('in German', () => {
  test.use({ locale: 'de-DE' });

  test('text at 200% loses nothing at 320 px', async ({ page }) => {
    await page.addInitScript(() => localStorage.setItem('settings', JSON.stringify({ state: { textSize: 'largest' }, version: 0 })));

    const flaws = await tour(page, 'de', findFlaws);

    await expect(page.getByRole('button').getByText(/\w/)).toHaveCSS('font-size', '30px');
    expect(flaws).toEqual([]);
  });
});

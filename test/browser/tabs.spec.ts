import sharp from 'sharp';

import { palettes } from '@/shared/theme/tokens';

import { expect, test } from './support/flow';
import { openApp, openTab, switchMode } from './support/phone';
import { gauge } from './support/today';

test("a tab that was out of view returns in the mode chosen meanwhile, on the theme's page colour", async ({ page }) => {
  await openApp(page, '/', { theme: 'dark' });
  await expect(gauge(page)).toHaveAccessibleName(/mosquito/);

  await openTab(page, 'Checklist');
  await switchMode(page, 'Tick');
  await openTab(page, 'Today');
  await expect(gauge(page)).toHaveAccessibleName(/tick/);

  const margin = await page.screenshot({ clip: { x: 2, y: 100, width: 1, height: 1 } });
  expect(`#${(await sharp(margin).removeAlpha().raw().toBuffer()).toString('hex')}`).toBe(palettes.dark.page);
});

test.describe(() => {
  test.use({ samplePosts: true });

  test('tabs that are drawn ahead download no tile or photo, and take no key, until they are opened', async ({ page }) => {
    const pictures: string[] = [];
    page.on('request', (request) => /\.(jpg|svg)$/.test(request.url()) && pictures.push(request.url()));
    // The posts come only after their tab is drawn.
    await page.route(
      '**/v1/posts?*',
      async (route) => {
        await page.getByRole('button', { name: 'New post', includeHidden: true }).waitFor({ state: 'attached' });
        await route.continue();
      },
      { times: 1 },
    );
    await openApp(page, '/', { districtKey: 'kochi-in' });
    await expect(page.getByRole('article', { includeHidden: true }).first()).toBeAttached();

    await page.getByRole('button', { name: 'Add a place' }).press('Tab');
    await expect(page.getByRole('tab', { name: 'Today' })).toBeFocused();
    expect(pictures).toEqual([]);

    await openTab(page, 'Community');
    await expect.poll(() => pictures.join()).toContain('thumbnail.jpg');
    await openTab(page, 'Map');
    await expect.poll(() => pictures.join()).toContain('sample-tiles');
  });
});

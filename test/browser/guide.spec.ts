import { expect, test } from './support/flow';
import { goBack, openApp, switchMode } from './support/phone';

test.use({ viewport: { width: 320, height: 568 } });

test('with no signal, the tick guide opens on its warning and leads to an entry and the comparison', async ({ page, context }) => {
  await openApp(page, '/guide');
  const warning = page.getByRole('heading', { name: /nearest health facility/ });
  await page.getByRole('button', { name: /Listen/ }).scrollIntoViewIfNeeded();
  await expect(warning).toBeHidden();
  await context.setOffline(true);

  await switchMode(page, 'Tick');
  await expect(warning).toBeInViewport({ ratio: 1 });
  await expect(page.getByRole('button', { name: /Aedes/ })).toBeHidden();

  await page.getByRole('button', { name: /Hyalomma/ }).click();
  await expect(page.getByRole('img', { name: /^Drawing of a dark tick/ })).toBeVisible();
  await expect(page.getByText('CCHF starts suddenly')).toBeVisible();
  await goBack(page);

  await page.getByRole('button', { name: /Tell them apart/ }).click();
  await expect(page.getByRole('heading', { name: 'Size, shield and legs' })).toBeVisible();
});

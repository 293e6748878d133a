import type { Page } from '@playwright/test';

import { expect, test } from './support/flow';
import { openApp } from './support/phone';

/** Ticks one item of ten, and gives each share of the ring that is drawn in the second after. The test moves the clock, so no frame is missed. */
async function sharesDrawnByRing(page: Page) {
  await page.clock.install();
  await openApp(page, '/checklist', { mode: 'tick' });
  const item = page.getByRole('checkbox').first();
  await item.waitFor();
  await page.clock.pauseAt(Date.now() + 60_000);
  await item.dispatchEvent('click');
  await expect.poll(() => page.clock.runFor(1).then(() => item.isChecked())).toBe(true);

  const arc = page.getByRole('img', { name: 'Protection Score' }).locator('circle').last();
  const shares = new Set<number>();
  for (let tenth = 0; tenth < 10; tenth++) {
    await page.clock.runFor(100);
    const [offset, length] = await Promise.all([arc.getAttribute('stroke-dashoffset'), arc.getAttribute('stroke-dasharray')]);
    shares.add(Math.round(100 * (1 - parseFloat(offset) / parseFloat(length))));
  }
  return [...shares].filter((share) => share > 0);
}

test('the ring fills by degrees', async ({ page }) => {
  expect((await sharesDrawnByRing(page)).length).toBeGreaterThan(2);
});

test('with reduced motion, the ring goes straight to its value', async ({ page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });

  expect(await sharesDrawnByRing(page)).toEqual([10]);
});

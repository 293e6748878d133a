import { expect, type Page } from '@playwright/test';

/** Fills in the open pin sheet and saves it. */
export async function savePin(page: Page, { kind = 'Tire', notes = '' } = {}) {
  await page.getByRole('radio', { name: kind }).click();
  await page.getByRole('textbox', { name: 'Notes' }).fill(notes);
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('textbox', { name: 'Notes' })).toBeHidden();
}

/** On the Map tab. */
export async function addPin(page: Page, pin?: Parameters<typeof savePin>[1]) {
  await page.getByRole('button', { name: 'Pin at the centre' }).click();
  await savePin(page, pin);
}

/** On the Map tab, through the drawer. */
export async function openPin(page: Page, kind = 'Tire') {
  const handle = page.getByRole('button', { name: /^(Standing water|Risky terrain)/ });
  if ((await handle.getAttribute('aria-expanded')) !== 'true') await handle.click();
  await page.getByRole('button', { name: new RegExp(`^${kind}`) }).click();
}

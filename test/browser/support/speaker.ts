import type { Locator, Page } from '@playwright/test';

import { readCatalog } from '@test/support/catalog';

type Role = Parameters<Page['getByRole']>[0];

export type Speaker = ReturnType<typeof speakerOf>;

const escaped = (text: string) => text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');

/** Someone who uses the app in one language, and finds each control by its role and the key of its name. */
export function speakerOf(page: Page, locale: string) {
  const catalog = readCatalog(locale);

  /** Any value fills a placeholder, and a row's line of help may follow its label. */
  function nameOf(key: string) {
    if (!catalog[key]) throw new Error(`No string has the key ${key} in ${locale}`);
    // Playwright leaves soft hyphens out of a name.
    const fixedParts = catalog[key].replaceAll('\u00ad', '').split(/{{.*?}}/);
    return new RegExp(`^${fixedParts.map(escaped).join('.+').replace(/\s/g, '\\s')}(\\s|$)`);
  }

  return { page, nameOf, find: (role: Role, key: string): Locator => page.getByRole(role, { name: nameOf(key) }) };
}

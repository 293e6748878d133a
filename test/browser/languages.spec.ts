import { readdirSync } from 'node:fs';
import path from 'node:path';

import { LOCALES, type Locale } from '@stillgrass/contract/locales';

import { findFlaws } from './support/flaws';
import { expect } from './support/flow';
import { STOPS } from './support/tour/stops';
import { tour, tourTest as test } from './support/tour/tour';

/** A region brings its own dates and clock. */
// prettier-ignore
const REGIONS: Record<Locale, string> = {
  en: 'GB', tr: 'TR', zh: 'CN', es: 'MX', ar: 'EG', fr: 'FR', bn: 'BD', pt: 'BR',
  ru: 'RU', ur: 'PK', id: 'ID', de: 'DE', ja: 'JP', vi: 'VN', ko: 'KR', hi: 'IN',
};

test('the tour stops at every route in app/', () => {
  const routes = readdirSync('app', { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith('.tsx') && !file.endsWith('_layout.tsx'))
    .map((file) => file.replace('.tsx', '').replaceAll(path.sep, '/'));

  expect(new Set(STOPS.flatMap(({ route }) => route ?? []))).toEqual(new Set(routes));
});

for (const locale of LOCALES) {
  test.describe(locale, () => {
    test.use({ locale: `${locale}-${REGIONS[locale]}` });

    test('every screen is worded in full and fits 320 px', async ({ page }) => {
      expect(await tour(page, locale, findFlaws)).toEqual([]);
    });
  });
}

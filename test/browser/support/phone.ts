import { randomUUID } from 'node:crypto';

import type { BrowserContextOptions, Page } from '@playwright/test';

import type { Settings } from '@/shared/state/settings';

/** In Kochi, which the preview's geocoder knows. */
export const HOME = { lat: 9.931, lon: 76.267 };

/** For a flow that midnight or the weekly reminder would disturb. */
export const A_THURSDAY_NOON = '2027-06-10T12:00+05:30';

export const PHONE = {
  viewport: { width: 390, height: 844 },
  locale: 'en-GB',
  timezoneId: 'Asia/Kolkata',
  geolocation: { latitude: HOME.lat, longitude: HOME.lon },
  permissions: ['geolocation'],
} satisfies BrowserContextOptions;

/** Opens the app as it is after first launch, with a home and any other settings given. */
export async function openApp(page: Page, path = '/', settings: Partial<Settings> = {}) {
  const state = { deviceId: randomUUID(), homeLat: HOME.lat, homeLon: HOME.lon, localeChosen: 'locale' in settings, ...settings };
  // Any page of the origin can write its storage, and this one does not start the app.
  await page.goto('/health');
  await page.evaluate((saved) => localStorage.setItem('settings', saved), JSON.stringify({ state, version: 0 }));
  await page.goto(path);
}

export async function openTab(page: Page, name: string) {
  await page.getByRole('tab', { name }).click();
}

/** A browser goes back in its own time. If the next tap comes first, the router takes the late arrival for a new move. */
export async function goBack(page: Page) {
  const arrival = await page.evaluateHandle(() => ({ done: new Promise<void>((done) => addEventListener('popstate', () => done())) }));
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await arrival.evaluate(({ done }) => done);
}

export async function switchMode(page: Page, name: 'Mosquito' | 'Tick') {
  await page.getByRole('radio', { name, exact: true }).click();
}

/** A page can't reload while really offline, so "opened with no signal" blocks the server's routes. Call the result to reconnect. */
export async function cutOffServer(page: Page) {
  await page.route('**/v1/**', (route) => route.abort());
  return () => page.unroute('**/v1/**');
}

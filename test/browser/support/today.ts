import type { Page } from '@playwright/test';

/** The large score. Place cards and forecast cells have scores too, but only the gauge names its moment. */
export const gauge = (page: Page) => page.getByRole('img', { name: /^Estimated \w+ risk/ }).filter({ hasText: /Now|Midday/ });

export const forecastCells = (page: Page) => page.getByRole('group', { name: '7-day forecast' }).getByRole('button');

export const factorRows = (page: Page) => page.getByRole('list', { name: /^What adds up to/ }).getByRole('listitem');

export async function readScore(page: Page): Promise<number> {
  return Number((await gauge(page).getAttribute('aria-label')).match(/\d+/)[0]);
}

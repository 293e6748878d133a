import { randomUUID } from 'node:crypto';

import { test as base, expect, type BrowserContext, type BrowserContextOptions, type Page } from '@playwright/test';

import { dropDatabase } from '@dev/server/database';
import { startDevServer } from '@dev/server/startDevServer';
import type { PreviewPermission } from '@dev/standIns/notificationKeys';

import { PREVIEW_DIR } from './exportPreview';
import { startWithNotificationPermission } from './notifications';

type Fixtures = {
  /** The server's settings, such as SAMPLE_WEATHER or WEATHER_URL. */
  serverEnv: Record<string, string>;
  samplePosts: boolean;
  /** Stops the server's clock at this instant. */
  serverTime: string | undefined;
  notificationPermission: PreviewPermission;
  /** The real server, on a PostgreSQL database of this flow's own. */
  server: Awaited<ReturnType<typeof startDevServer>>;
  /** Also fails the flow on an uncaught error, or on a request to any host but our server. */
  setUpPhone(page: Page): Promise<Page>;
  /** Opens another phone on the same server. */
  newPhone(options?: BrowserContextOptions): Promise<Page>;
};

export const test = base.extend<Fixtures>({
  serverEnv: [{}, { option: true }],
  samplePosts: [false, { option: true }],
  serverTime: [undefined, { option: true }],
  notificationPermission: ['granted', { option: true }],

  async server({ serverEnv, samplePosts, serverTime }, provide) {
    const now = () => new Date(serverTime ?? Date.now());
    const databaseName = `stillgrass_flow_${randomUUID().slice(0, 8)}`;
    const server = await startDevServer({ databaseName, port: 0, staticDir: PREVIEW_DIR, samplePosts, env: serverEnv, now });
    await provide(server);
    await server.close();
    await dropDatabase(databaseName);
  },

  baseURL: ({ server }, provide) => provide(server.url),

  async setUpPhone({ server, notificationPermission }, provide) {
    const faults: string[] = [];
    await provide(async (page) => {
      page.on('pageerror', (error) => faults.push(error.stack ?? error.message));
      page.on('request', (request) => {
        if (request.url().startsWith('http') && !request.url().startsWith(server.url)) faults.push(request.url());
      });
      await startWithNotificationPermission(page, notificationPermission);
      return page;
    });
    expect(faults).toEqual([]);
  },

  page: async ({ page, setUpPhone }, provide) => provide(await setUpPhone(page)),

  async newPhone({ browser, setUpPhone }, provide) {
    const phones: BrowserContext[] = [];
    await provide(async (options) => {
      const phone = await browser.newContext(options);
      phones.push(phone);
      return setUpPhone(await phone.newPage());
    });
    await Promise.all(phones.map((phone) => phone.close()));
  },
});

export { expect };

import { randomUUID } from 'node:crypto';
import { readdir, rm } from 'node:fs/promises';
import { setTimeout as sleep } from 'node:timers/promises';

import { sql } from 'kysely';

import { dropDatabase, ensureDatabase, photoDirOf } from '@dev/server/database';
import { buildServer } from '@stillgrass/server/buildServer';
import { openDatabase } from '@stillgrass/server/database/openDatabase';
import { listen } from '@stillgrass/server/http/listen';
import { openPhotoFolder } from '@stillgrass/server/photos/photoFolder';
import { readEnvironment, settingsSchema } from '@stillgrass/server/settings';
import { createHttpUpstream } from '@stillgrass/server/weather/upstream';

import { clientOf } from './client';
import { startUpstream } from './loopback';
import { spawnServer } from './serverProcess';

export const newDatabaseName = () => `stillgrass_test_${randomUUID().slice(0, 8)}`;

export async function until(isTrue) {
  const patience = AbortSignal.timeout(30_000);
  while (!(await isTrue())) await sleep(10, null, { signal: patience });
}

/** Gives each test of a file an empty database and photo folder, an upstream and a clock, to start servers on. */
export function setUpSite() {
  const name = newDatabaseName();
  const cleanups = [];
  let clockMs;

  const site = {
    photoDir: photoDirOf(name),
    now: () => new Date(clockMs),
    advance: (ms) => (clockMs += ms),
    afterTest: (cleanup) => cleanups.push(cleanup),
    env: (more?) => ({
      DATABASE_URL: site.databaseUrl,
      DATABASE_CONNECTIONS: '4',
      WEATHER_URL: site.upstream.url,
      PHOTO_DIR: site.photoDir,
      PORT: '0',
      ...more,
    }),
    photoFiles: async () => (await readdir(site.photoDir, { recursive: true })).filter((file) => file.endsWith('.jpg')),
    rowsOf: (table) => site.db.selectFrom(table).selectAll().execute(),

    async start(env?) {
      const settings = readEnvironment(settingsSchema, site.env({ LOG_LEVEL: 'debug', ...env }));
      const log = [];
      const parts = {
        settings,
        db: await openDatabase(settings),
        photos: await openPhotoFolder(settings.PHOTO_DIR),
        upstream: createHttpUpstream(settings.WEATHER_URL),
        now: site.now,
        logStream: { write: (line) => log.push(line) },
      };
      const server = buildServer(parts);
      site.afterTest(() => server.close());
      return { ...clientOf(await listen(server, settings)), parts, log };
    },

    async spawn(env?) {
      const server = await spawnServer(site.env(env));
      site.afterTest(() => server.stop('SIGKILL'));
      return server;
    },

    /** A second database, with no table yet. */
    blankDatabase() {
      const blank = newDatabaseName();
      site.afterTest(() => dropDatabase(blank));
      return ensureDatabase(blank);
    },

    /** Stops writes inside their transaction: an upload has then saved its files and inserted its row, but not committed. */
    async holdWrites() {
      const trx = await site.db.startTransaction().execute();
      await sql`lock table bans`.execute(trx);
      const release = () => trx.isRolledBack || trx.rollback().execute();
      site.afterTest(release);
      const held = sql`select from pg_locks where not granted and database = (select oid from pg_database where datname = current_database())`;
      return { release, untilHolding: (count) => until(async () => (await held.execute(trx)).rows.length >= count) };
    },
  };

  beforeAll(async () => {
    site.databaseUrl = await ensureDatabase(name);
    site.db = await openDatabase({ DATABASE_URL: site.databaseUrl, DATABASE_CONNECTIONS: 2 });
  });
  beforeEach(async () => {
    clockMs = Date.now();
    site.upstream = await startUpstream(site.now);
    site.afterTest(site.upstream.close);
  });
  afterEach(async () => {
    while (cleanups.length > 0) await cleanups.pop()();
    for (const table of ['posts', 'quotas', 'bans', 'retractions', 'weather_cells']) await site.db.deleteFrom(table).execute();
    await rm(site.photoDir, { recursive: true, force: true });
  });
  afterAll(async () => {
    await site.db.destroy();
    await dropDatabase(name);
  });
  return site;
}

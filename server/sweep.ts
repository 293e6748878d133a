import type { FastifyInstance } from 'fastify';
import { sql } from 'kysely';

import type { ServerParts } from './parts';
import { deletePosts } from './posts/deletePosts';
import { expiryLine } from './posts/rows';
import { addMs, HOUR_MS } from './time';
import { dropSpentCells } from './weather/cache';

const POSTS_PER_BATCH = 500;
/** A younger retraction, or file with no row, may concern an upload that is still on its way. */
const UPLOAD_GRACE_MS = HOUR_MS;

type Parts = Pick<ServerParts, 'db' | 'photos' | 'now'>;

/** Deletes all that has expired. It may be stopped at any point, and several instances may run it at once. */
export async function sweep(parts: Parts, stop: AbortSignal): Promise<void> {
  const { db, now } = parts;
  await db.deleteFrom('quotas').where('resets_at', '<=', now()).execute();
  await db.deleteFrom('retractions').where('made_at', '<', addMs(now(), -UPLOAD_GRACE_MS)).execute();
  await dropSpentCells(db, now());

  const batch = db
    .selectFrom('posts')
    .select('id')
    .where('created_at', '<=', expiryLine(now()))
    .limit(POSTS_PER_BATCH)
    .forUpdate()
    .skipLocked();
  while (!stop.aborted) {
    if ((await deletePosts(parts, (eb) => eb('id', 'in', batch))) === 0) break;
  }
  await removeStrayFiles(parts, stop);
}

async function removeStrayFiles({ db, photos, now }: Parts, stop: AbortSignal): Promise<void> {
  for await (const photoIds of photos.list()) {
    if (stop.aborted) return;
    const rows = await db
      .selectFrom('posts')
      .select('photo_id')
      .where(sql<boolean>`photo_id = any(${photoIds})`)
      .execute();
    const inUse = new Set(rows.map((row) => row.photo_id));
    for (const photoId of photoIds.filter((id) => !inUse.has(id))) {
      if (!(await photos.wasWrittenSince(photoId, addMs(now(), -UPLOAD_GRACE_MS)))) await photos.remove([photoId]);
    }
  }
}

/** Sweeps at the start and every hour, until the server closes. */
export async function hourlySweep(server: FastifyInstance, parts: ServerParts): Promise<void> {
  const closing = new AbortController();
  let running = Promise.resolve();
  const start = () => {
    running = running
      .then(() => sweep(parts, closing.signal))
      .catch((error: unknown) => server.log.error({ err: error }, 'The sweep failed'));
  };

  start();
  const timer = setInterval(start, HOUR_MS);
  server.addHook('preClose', async () => {
    clearInterval(timer);
    closing.abort();
    await running;
  });
}

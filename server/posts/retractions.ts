import { sql, type Transaction } from 'kysely';

import type { Database, Tables } from '../database/tables';
import { Refusal } from '../http/refusal';
import type { ServerParts } from '../parts';
import { deletePosts } from './deletePosts';

/** An author at the moment their upload began. Retractions are numbered, so that no two instances' clocks need agree. */
export type Uploader = { authorId: string; lastRetraction: string };

/** An author's inserts and retractions take turns: either the insert sees the retraction, or the delete sees the post. */
async function awaitTurn(trx: Transaction<Tables>, authorId: string): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtext(${authorId}))`.execute(trx);
}

/** Deletes an author's post, or all of them, and leaves word for uploads that are still on their way. Says how many were stored. */
export async function retract(parts: ServerParts, authorId: string, postId?: string): Promise<number> {
  await parts.db.transaction().execute(async (trx) => {
    await awaitTurn(trx, authorId);
    await trx.insertInto('retractions').values({ author_id: authorId, post_id: postId, made_at: parts.now() }).execute();
  });
  return deletePosts(parts, (eb) => eb.and({ author_id: authorId, ...(postId && { id: postId }) }));
}

export async function beginUpload(db: Database, authorId: string): Promise<Uploader> {
  const last = await db
    .selectFrom('retractions')
    .select('number')
    .where('author_id', '=', authorId)
    .orderBy('number', 'desc')
    .limit(1)
    .executeTakeFirst();
  return { authorId, lastRetraction: last?.number ?? '0' };
}

export async function refuseIfRetracted(trx: Transaction<Tables>, { authorId, lastRetraction }: Uploader, postId: string): Promise<void> {
  await awaitTurn(trx, authorId);
  const retraction = await trx
    .selectFrom('retractions')
    .select('number')
    .where('author_id', '=', authorId)
    .where('number', '>', lastRetraction)
    .where((eb) => eb('post_id', 'is', null).or('post_id', '=', postId))
    .executeTakeFirst();
  if (retraction) throw new Refusal('not_found', 'This post was deleted while it was on its way');
}

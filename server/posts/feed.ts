import { CompiledQuery } from 'kysely';

import { cursorAfter, type FeedQuery } from './inputs';
import { expiryLine, POST_JSON } from './rows';
import type { Database } from '../database/tables';

/** Towns of one name that lie further apart than this have separate feeds. */
const DISTRICT_REACH_CELLS = 10;
const FROM_THE_TOP = { createdAt: 'infinity', id: '00000000-0000-0000-0000-000000000000' };

/** The function is in migrations/003-feed.ts. */
const NEWEST_POSTS = `select ${POST_JSON}::text as json from newest_posts($1, $2, $3, $4, $5, $6, $7, $8, $9)`;

/** Gives the contract's `FeedPage` as JSON text. */
export async function readFeed(db: Database, { district, cell, mode, cursor, limit }: FeedQuery, at: Date): Promise<string> {
  const before = cursor ?? FROM_THE_TOP;
  const values = [mode, district, cell.row, cell.column, DISTRICT_REACH_CELLS, expiryLine(at), before.createdAt, before.id, limit + 1];
  const { rows } = await db.executeQuery<{ json: string }>(CompiledQuery.raw(NEWEST_POSTS, values));

  const posts = rows.slice(0, limit).map((row) => row.json);
  const last = posts.at(-1);
  const nextCursor = last && rows.length > limit ? cursorAfter(JSON.parse(last)) : null;
  return `{"posts":[${posts.join()}],"nextCursor":${JSON.stringify(nextCursor)}}`;
}

import { gzipSync } from 'node:zlib';

import { CompiledQuery } from 'kysely';

import { DISTRICT_REACH_CELLS, TALLY_POSTS_MAX } from '@stillgrass/contract/limits';
import { tallyOf, type Tally } from '@stillgrass/contract/posts';

import { cursorAfter, type FeedQuery, type TallyQuery } from './inputs';
import { expiryLine, POST_JSON } from './rows';
import { BoundedMap } from '../boundedMap';
import type { ServerParts } from '../parts';

const FROM_THE_TOP = { createdAt: 'infinity', id: '00000000-0000-0000-0000-000000000000' };
const PAGES_KEPT = 500;
/** SQL for what tells one state of a shown post from any other: only its report count ever changes. */
const POST_VERSION = 'concat(photo_id, report_count)';

type Parts = Pick<ServerParts, 'db' | 'now'>;

/** Selects from a page's posts and the one after them. `newest_posts` is in migrations/003-feed.ts. */
export async function selectFromFeed<Row>({ db, now }: Parts, columns: string, query: FeedQuery & TallyQuery): Promise<Row[]> {
  const { district, cell, mode, cursor = FROM_THE_TOP, limit, since = 0 } = query;
  const after = new Date(Math.max(expiryLine(now()).getTime(), since - 1));
  const values = [mode, district, cell.row, cell.column, DISTRICT_REACH_CELLS, after, cursor.createdAt, cursor.id, limit + 1];
  const statement = CompiledQuery.raw(`select ${columns} from newest_posts($1, $2, $3, $4, $5, $6, $7, $8, $9)`, values);
  return (await db.executeQuery<Row>(statement)).rows;
}

export async function tallyFeed(parts: Parts, query: TallyQuery): Promise<Tally> {
  return tallyOf(await selectFromFeed(parts, 'id', { ...query, limit: TALLY_POSTS_MAX - 1 }));
}

/**
 * Gives the contract's `FeedPage` as gzipped JSON. Every read asks the database which posts the page holds, so none is ever stale.
 * Writing and packing them, which costs more, is done again only when they have changed.
 */
export function createFeedReader(parts: Parts): (query: FeedQuery) => Promise<Buffer> {
  const pagesByVersions = new BoundedMap<Buffer>(PAGES_KEPT);

  async function writePage(query: FeedQuery): Promise<Buffer> {
    const rows = await selectFromFeed<{ version: string; json: string }>(
      parts,
      `${POST_VERSION} as version, ${POST_JSON}::text as json`,
      query,
    );
    const posts = rows.slice(0, query.limit).map((row) => row.json);
    const last = posts.at(-1);
    const nextCursor = last && rows.length > query.limit ? cursorAfter(JSON.parse(last)) : null;
    const page = gzipSync(`{"posts":[${posts.join()}],"nextCursor":${JSON.stringify(nextCursor)}}`);
    pagesByVersions.set(`${query.limit} of ${rows.map((row) => row.version).join()}`, page);
    return page;
  }

  return async (query) => {
    const [current] = await selectFromFeed<{ versions: string | null }>(parts, `string_agg(${POST_VERSION}, ',') as versions`, query);
    return pagesByVersions.get(`${query.limit} of ${current?.versions ?? ''}`) ?? writePage(query);
  };
}

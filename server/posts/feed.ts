import { sql } from 'kysely';

import type { FeedPage } from '@stillgrass/contract/posts';

import { cursorAfter, type FeedQuery } from './inputs';
import { expiryLine, PUBLIC_COLUMNS, toPost } from './rows';
import type { Database } from '../database/tables';

/** Towns of one name that lie further apart than this have separate feeds. */
const DISTRICT_REACH_CELLS = 10;
const CELLS_AROUND_THE_EARTH = 3600;

export async function readFeed(db: Database, { district, cell, mode, cursor, limit }: FeedQuery, at: Date): Promise<FeedPage> {
  let newest = db
    .selectFrom('posts')
    .select(PUBLIC_COLUMNS)
    .where((eb) => eb.not('hidden'))
    .where('mode', '=', mode)
    .where('created_at', '>', expiryLine(at))
    .orderBy('created_at', 'desc')
    .orderBy('id', 'desc')
    .limit(limit + 1);
  if (cursor) newest = newest.where((eb) => eb(eb.refTuple('created_at', 'id'), '<', eb.tuple(cursor.createdAt, cursor.id)));

  const inCell = newest.where('cell_row', '=', cell.row).where('cell_column', '=', cell.column);
  const elsewhereInDistrict = newest.where('district_key', '=', district).where(sql<boolean>`
    (cell_row, cell_column) <> (${cell.row}, ${cell.column})
    and cell_row between ${cell.row - DISTRICT_REACH_CELLS} and ${cell.row + DISTRICT_REACH_CELLS}
    and abs(cell_column - ${cell.column}) not between ${DISTRICT_REACH_CELLS + 1} and ${CELLS_AROUND_THE_EARTH - DISTRICT_REACH_CELLS - 1}`);

  // Two index scans that each stop after a page. One scan with OR would sort the whole district.
  const { rows } = await sql<
    Parameters<typeof toPost>[0]
  >`${inCell} union all ${elsewhereInDistrict} order by created_at desc, id desc limit ${limit + 1}`.execute(db);

  const posts = rows.slice(0, limit).map(toPost);
  const last = posts.at(-1);
  return { posts, nextCursor: last && rows.length > limit ? cursorAfter(last) : null };
}

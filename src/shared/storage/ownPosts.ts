import type { OwnPost } from '@/shared/domain/outbox';
import { postSchema } from '@stillgrass/contract/posts';

import type { Table } from './table';

type Row = Omit<OwnPost, 'mayHaveArrived' | 'published'> & { mayHaveArrived: number; published: string | null };

export const ownPostsTable: Table<OwnPost> = {
  name: 'own_posts',
  async readAll(database) {
    const rows = await database.read<Row>(
      `SELECT id, mode, caption, locale, district_key AS districtKey, cell, lat, lon, written_at AS writtenAt, sync_state AS syncState,
              may_have_arrived AS mayHaveArrived, failed_tries AS failedTries, tried_at AS triedAt, failure, published
       FROM own_posts ORDER BY written_at, id`,
    );
    return rows.map((row) => ({
      ...row,
      mayHaveArrived: Boolean(row.mayHaveArrived),
      published: row.published ? postSchema.parse(JSON.parse(row.published)) : null,
    }));
  },
  put: (post) => ({
    sql: `INSERT OR REPLACE INTO own_posts (id, mode, caption, locale, district_key, cell, lat, lon, written_at, sync_state,
            may_have_arrived, failed_tries, tried_at, failure, published)
          VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
    params: [
      post.id,
      post.mode,
      post.caption,
      post.locale,
      post.districtKey,
      post.cell,
      post.lat,
      post.lon,
      post.writtenAt,
      post.syncState,
      Number(post.mayHaveArrived),
      post.failedTries,
      post.triedAt,
      post.failure,
      post.published && JSON.stringify(post.published),
    ],
  }),
};

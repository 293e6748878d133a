import type { Selectable } from 'kysely';

import { FEED_DAYS } from '@stillgrass/contract/limits';
import type { Post } from '@stillgrass/contract/posts';

import type { Tables } from '../database/tables';
import { addMs, DAY_MS } from '../time';

export const PUBLIC_COLUMNS = [
  'id',
  'author_id',
  'mode',
  'caption',
  'lat',
  'lon',
  'district_key',
  'created_at',
  'report_count',
  'hidden',
] as const;

export type PublicRow = Pick<Selectable<Tables['posts']>, (typeof PUBLIC_COLUMNS)[number]>;

export function toPost(row: PublicRow): Post {
  return {
    id: row.id,
    authorId: row.author_id,
    mode: row.mode,
    caption: row.caption,
    photoPath: `/v1/posts/${row.id}/photo.jpg`,
    thumbnailPath: `/v1/posts/${row.id}/thumbnail.jpg`,
    lat: row.lat,
    lon: row.lon,
    districtKey: row.district_key,
    createdAt: row.created_at.toISOString(),
    reportCount: row.report_count,
    hidden: row.hidden,
  };
}

/** A post from this instant or earlier has expired, whether or not the sweep has come by. */
export function expiryLine(at: Date): Date {
  return addMs(at, -FEED_DAYS * DAY_MS);
}

import { FEED_DAYS } from '@stillgrass/contract/limits';

import { addMs, DAY_MS } from '../time';

/** SQL for a row of `posts` as the contract's `Post`. PostgreSQL writes the JSON, so that the feed passes it on unparsed. */
export const POST_JSON = `(select row_to_json(post) from (select
  id,
  author_id as "authorId",
  mode,
  caption,
  concat('/v1/posts/', id, '/photo.jpg') as "photoPath",
  concat('/v1/posts/', id, '/thumbnail.jpg') as "thumbnailPath",
  lat,
  lon,
  district_key as "districtKey",
  to_char(created_at at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') as "createdAt",
  report_count as "reportCount",
  hidden
) post)`;

/** A post from this instant or earlier has expired, whether or not the sweep has come by. */
export function expiryLine(at: Date): Date {
  return addMs(at, -FEED_DAYS * DAY_MS);
}

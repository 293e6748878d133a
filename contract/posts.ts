import { z } from 'zod';

import { CAPTION_MAX, countCharacters } from './limits';
import { LOCALES } from './locales';
import { MODES, type Mode } from './mode';
import { latitudeSchema, longitudeSchema, roundPoint, type Point } from './point';

export const DEVICE_ID_HEADER = 'x-device-id';

export const districtKeySchema = z.string().min(1).max(120);
export const cellSchema = z.string().regex(/^-?\d{1,3}:-?\d{1,4}$/);

export const newPostSchema = z.object({
  id: z.guid(),
  mode: z.enum(MODES),
  caption: z.string().refine((caption) => countCharacters(caption) <= CAPTION_MAX, `At most ${CAPTION_MAX} characters`),
  locale: z.enum(LOCALES),
  districtKey: districtKeySchema,
  cell: cellSchema,
  lat: latitudeSchema.nullable(),
  lon: longitudeSchema.nullable(),
  /** A JPEG in base64: the phone's `fetch` can't send a file as a form part. */
  photo: z.string().min(1),
});

export const postSchema = z.object({
  id: z.guid(),
  authorId: z.guid(),
  mode: z.enum(MODES),
  caption: z.string(),
  photoPath: z.string().startsWith('/'),
  thumbnailPath: z.string().startsWith('/'),
  lat: latitudeSchema.nullable(),
  lon: longitudeSchema.nullable(),
  districtKey: z.string(),
  createdAt: z.iso.datetime(),
  reportCount: z.int(),
  hidden: z.boolean(),
});

export const feedPageSchema = z.object({ posts: z.array(postSchema), nextCursor: z.string().nullable() });
export const tallySchema = z.object({ count: z.int(), checksum: z.int() });

export type NewPost = z.infer<typeof newPostSchema>;
export type Post = z.infer<typeof postSchema>;
export type FeedPage = z.infer<typeof feedPageSchema>;
export type Tally = z.infer<typeof tallySchema>;
/** Names one feed. */
export type FeedScope = { district: string; cell: string; mode: Mode };
export type FeedRequest = FeedScope & { cursor?: string; limit?: number };
export type TallyRequest = FeedScope & { since?: string };

/** A few bytes that change when any of the posts comes or goes, so that a phone can check its copy without downloading it. */
export function tallyOf(posts: Pick<Post, 'id'>[]): Tally {
  return { count: posts.length, checksum: posts.reduce((sum, { id }) => sum + 1 + parseInt(id.slice(0, 8), 16), 0) };
}

/** A post's point has three decimals, about 100 m. */
export function postPointOf(point: Point): Point {
  return roundPoint(point, 1000);
}

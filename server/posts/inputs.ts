import { z } from 'zod';

import { FEED_PAGE, FEED_PAGE_MAX } from '@stillgrass/contract/limits';
import { cellSchema, DEVICE_ID_HEADER, districtKeySchema, newPostSchema } from '@stillgrass/contract/posts';

export const idSchema = z.guid().toLowerCase();

/** PostgreSQL can store neither a zero character nor half of a surrogate pair. */
const storable = (text: z.ZodString) => text.regex(/^[^\0\p{Cs}]*$/u, 'Holds a broken character');

const gridCellSchema = cellSchema
  .transform((cell) => cell.split(':').map(Number))
  .pipe(z.tuple([z.int().min(-900).max(900), z.int().min(-1800).max(1800)]))
  .transform(([row, column]) => ({ row, column }));

const cursorSchema = z
  .string()
  .transform((cursor) => cursor.split('_'))
  .pipe(z.tuple([z.string().regex(/^\d{1,14}$/), idSchema]))
  .transform(([ms, id]) => ({ createdAt: new Date(Number(ms)), id }));

export function cursorAfter(post: { createdAt: string; id: string }): string {
  return `${Date.parse(post.createdAt)}_${post.id}`;
}

const feedScopeSchema = z.object({ district: storable(districtKeySchema), cell: gridCellSchema, mode: newPostSchema.shape.mode });

export const tallyQuerySchema = feedScopeSchema.extend({ since: z.iso.datetime().transform(Date.parse).optional() });

export const feedQuerySchema = feedScopeSchema.extend({
  cursor: cursorSchema.optional(),
  limit: z.coerce.number().int().min(1).max(FEED_PAGE_MAX).default(FEED_PAGE),
});

export const uploadSchema = newPostSchema
  .extend({ id: idSchema, caption: storable(newPostSchema.shape.caption), districtKey: storable(districtKeySchema), cell: gridCellSchema })
  .refine(({ lat, lon }) => (lat === null) === (lon === null), 'lat and lon are both numbers or both null');

export const postParamsSchema = z.object({ id: idSchema });
export const writeHeadersSchema = z.object({ [DEVICE_ID_HEADER]: idSchema });

export type FeedQuery = z.infer<typeof feedQuerySchema>;
export type TallyQuery = z.infer<typeof tallyQuerySchema>;
export type Upload = z.infer<typeof uploadSchema>;

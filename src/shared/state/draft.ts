import { z } from 'zod';

import { MODES } from '@stillgrass/contract/mode';
import { latitudeSchema, longitudeSchema } from '@stillgrass/contract/point';

import { createSavedStore } from './savedStore';

const draftSchema = z.object({
  /** Becomes the post's id, so that one draft can never turn into two posts. */
  photoId: z.guid().nullable().catch(null),
  /** Null follows the app's mode. */
  mode: z.enum(MODES).nullable().catch(null),
  caption: z.string().catch(''),
  point: z.object({ lat: latitudeSchema, lon: longitudeSchema }).nullable().catch(null),
});

export type Draft = z.infer<typeof draftSchema>;

/** The post being written. It is saved at every change, since Android may end the app while the camera is open. */
export const useDraft = createSavedStore('draft', draftSchema);

export async function updateDraft(patch: Partial<Draft>): Promise<void> {
  await useDraft.setState(patch);
}

export function clearDraft(): Promise<void> {
  return updateDraft(draftSchema.parse({}));
}

export function isBlank({ photoId, caption }: Draft): boolean {
  return !photoId && !caption.trim();
}

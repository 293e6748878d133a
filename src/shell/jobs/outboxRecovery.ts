import { unsentOf, type Errand, type OwnPost } from '@/shared/domain/outbox';
import type { Photos } from '@/shared/services/photos';
import { clearDraft, updateDraft, useDraft } from '@/shared/state/draft';
import { hidePost, useModeration } from '@/shared/state/moderation';

/** Finishes what a killed app left half done. Resolves to whether a photo came back from the camera. */
export async function recoverDraft(photos: Photos, ownPosts: OwnPost[], spareId: string): Promise<boolean> {
  const wasQueued = ownPosts.some(({ id }) => id === useDraft.getState().photoId);
  if (wasQueued) await clearDraft();

  const cameBack = (await photos.recover(spareId)) === 'kept';
  if (cameBack) await updateDraft({ photoId: spareId });

  const kept = await photos.list();
  const needed = [useDraft.getState().photoId, ...unsentOf(ownPosts).map(({ id }) => id)];
  await Promise.all(kept.filter((id) => !needed.includes(id)).map((id) => photos.remove(id)));
  return cameBack;
}

/** A report or a deletion is saved first and its post hidden second, and the app can be killed in between. */
export async function recoverHiding(errands: Errand[]): Promise<void> {
  for (const { id } of errands) if (!useModeration.getState().hiddenPostIds.includes(id)) await hidePost(id);
}

import { unsentOf, type Errand, type OwnPost } from '@/shared/domain/outbox';
import type { Photos } from '@/shared/services/photos';
import { clearDraft, updateDraft, useDraft } from '@/shared/state/draft';
import { hidePost, useModeration } from '@/shared/state/moderation';

/** Finishes what a killed app left half done. Resolves to whether a photo came back from the camera. */
export async function recoverDraft(photos: Photos, readOwnPosts: () => Promise<OwnPost[]>, spareId: string): Promise<boolean> {
  const draftPhoto = () => useDraft.getState().photoId;
  const wasQueued = (await readOwnPosts()).some(({ id }) => id === draftPhoto());
  if (wasQueued) await clearDraft();

  // Listed before the slow step, so that a photo which the user picks meanwhile is not among them.
  const leftOver = await photos.list();
  const cameBack = (await photos.recover(spareId)) === 'kept';
  if (cameBack) await updateDraft({ photoId: spareId });

  // The screens are running, so a photo may be passing from the draft to a post, or back.
  const needed = [draftPhoto(), ...unsentOf(await readOwnPosts()).map(({ id }) => id), draftPhoto()];
  await Promise.all(leftOver.filter((id) => !needed.includes(id)).map((id) => photos.remove(id)));
  return cameBack;
}

/** A report or a deletion is saved first and its post hidden second, and the app can be killed in between. */
export async function recoverHiding(errands: Errand[]): Promise<void> {
  for (const { id } of errands) if (!useModeration.getState().hiddenPostIds.includes(id)) await hidePost(id);
}

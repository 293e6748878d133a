import { useMutation } from '@tanstack/react-query';

import type { PhotoSource } from '@/shared/services/photos';
import { useServices } from '@/shared/services/services';
import { updateDraft, useDraft } from '@/shared/state/draft';
import { useAction } from '@/shared/ui/useAction';

export type PhotoProblem = 'missing' | 'unreadable' | 'camera_refused' | 'failed';

export function useDraftPhoto() {
  const { photos, system } = useServices();
  const photoId = useDraft((draft) => draft.photoId);

  const picking = useMutation({
    async mutationFn(source: PhotoSource): Promise<PhotoProblem | null> {
      const id = system.newId();
      const outcome = await photos.pick(source, id).catch(() => 'failed' as const);
      if (outcome === 'kept') await updateDraft({ photoId: id });
      return outcome === 'kept' || outcome === 'cancelled' ? null : outcome;
    },
  });
  const removal = useAction((id: string) => updateDraft({ photoId: null }).then(() => photos.remove(id)));

  return {
    photoId,
    preparing: picking.isPending,
    problem: picking.data ?? null,
    onPick: picking.mutate,
    onRemove: removal.run,
    onOpenSettings: system.openSettings,
  };
}

import type { Photos, PickOutcome } from '@/shared/services/photos';

/** A green JPEG of 8 × 8 pixels, in base64. */
export const TINY_PHOTO =
  '/9j/2wBDAKCgoKCqoLTIyLT6//D/+v//////////////////////////////////////////////////////////////////2wBDAaCgoKCqoLTIyLT6//D/+v//////////////////////////////////////////////////////////////////wgARCAAIAAgDASIAAhEBAxEB/8QAFQABAQAAAAAAAAAAAAAAAAAAAAL/xAAUAQEAAAAAAAAAAAAAAAAAAAAC/9oADAMBAAIQAxAAAACAR//EABQQAQAAAAAAAAAAAAAAAAAAAAD/2gAIAQEAAT8Af//EABQRAQAAAAAAAAAAAAAAAAAAAAD/2gAIAQIBAT8Af//EABQRAQAAAAAAAAAAAAAAAAAAAAD/2gAIAQMBAT8Af//Z';

export function createFakePhotos() {
  const files = new Map<string, string>();
  /** What the next calls come back with. */
  const outcomes: Record<'pick' | 'recover', PickOutcome> = { pick: 'kept', recover: 'cancelled' };

  async function settle(outcome: PickOutcome, id: string) {
    if (outcome === 'kept') files.set(id, TINY_PHOTO);
    return outcome;
  }

  const photos: Photos = {
    pick: (_source, id) => settle(outcomes.pick, id),
    recover: (id) => settle(outcomes.recover, id),
    read: async (id) => files.get(id) ?? null,
    list: async () => [...files.keys()],
    remove: async (id) => void files.delete(id),
    clear: async () => files.clear(),
  };

  return { ...photos, files, outcomes };
}

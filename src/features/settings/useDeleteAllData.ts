import { useState } from 'react';

import { useRetractPosts } from '@/shared/queries/retractPosts';
import { haltBackground, resumeBackground } from '@/shared/state/background';
import { useLocalData } from '@/shared/storage/localData';

export function useDeleteAllData() {
  const { wipe } = useLocalData();
  const retractPosts = useRetractPosts();
  const [stage, setStage] = useState<'idle' | 'asking' | 'deleting' | 'unreachable'>('idle');

  /** The outbox stops first, or a post in flight could arrive after the others were deleted. */
  async function wipeAfter(clearServer: () => Promise<void>) {
    setStage('deleting');
    await haltBackground();
    try {
      // The device id is the only proof of authorship, so the posts must go before it does.
      await clearServer();
      wipe();
    } catch {
      resumeBackground();
      setStage('unreachable');
    }
  }

  return {
    stage,
    ask: () => setStage('asking'),
    cancel: () => setStage('idle'),
    deleteEverywhere: () => wipeAfter(retractPosts),
    deleteHereOnly: () => wipeAfter(async () => {}),
  };
}

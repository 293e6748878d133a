import { useState } from 'react';

import { queuePost } from '@/shared/domain/outbox';
import { belongsTo, feedScopeOf } from '@/shared/domain/sightings';
import { useHome } from '@/shared/queries/home';
import { put, useRecordWriter } from '@/shared/queries/records';
import { clearDraft, useDraft } from '@/shared/state/draft';
import { updateSettings, useMode, useSettings } from '@/shared/state/settings';
import { ownPostsTable } from '@/shared/storage/ownPosts';
import { useExits } from '@/shared/ui/page/useExits';
import { useAction } from '@/shared/ui/useAction';
import { CAPTION_MAX, countCharacters } from '@stillgrass/contract/limits';
import { isProfane } from '@stillgrass/contract/profanity/isProfane';

import { useDraftPhoto, type PhotoProblem } from './useDraftPhoto';
import { useDraftPlace } from './useDraftPlace';

export function useNewPost() {
  const { dismissTo } = useExits();
  const write = useRecordWriter();
  const home = useHome();
  const locale = useSettings((settings) => settings.locale);
  const appMode = useMode();
  const mode = useDraft((draft) => draft.mode) ?? appMode;
  const caption = useDraft((draft) => draft.caption);
  const photo = useDraftPhoto();
  const { location, settlePlace } = useDraftPlace();
  const [wasTried, setTried] = useState(false);

  const queueing = useAction(
    async (id: string) => {
      const post = queuePost({ id, mode, caption: caption.trim(), locale, ...(await settlePlace()) }, new Date());
      await write(put(ownPostsTable, post));
      await Promise.all([clearDraft(), updateSettings({ mode })]);
      // A post from away would vanish from the home feed as soon as it is sent.
      dismissTo(belongsTo(feedScopeOf(home, mode), post) ? '/community' : '/posts/mine');
    },
    { inline: true },
  );

  const photoProblem: PhotoProblem | null = photo.problem ?? (wasTried && !photo.photoId ? 'missing' : null);

  return {
    mode,
    caption,
    mustRephrase: wasTried && isProfane(caption, locale),
    photo: { ...photo, problem: photoProblem },
    location,
    isReady: !photo.preparing && !location.finding,
    saving: queueing.busy,
    saveError: queueing.error,
    /** Queues the post, or gives the field that keeps it back. */
    submit(): 'caption' | 'photo' | null {
      const captionIsRefused = countCharacters(caption) > CAPTION_MAX || isProfane(caption, locale);
      setTried(captionIsRefused || !photo.photoId);
      if (captionIsRefused) return 'caption';
      if (!photo.photoId) return 'photo';
      queueing.run(photo.photoId);
      return null;
    },
  };
}

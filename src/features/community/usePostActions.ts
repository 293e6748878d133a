import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { requeuePost, type OwnPost } from '@/shared/domain/outbox';
import { put, remove, useRecordWriter } from '@/shared/queries/records';
import { useServices } from '@/shared/services/services';
import { updateDraft } from '@/shared/state/draft';
import { blockAuthorOf, hidePost, unblockAuthor, unhidePost } from '@/shared/state/moderation';
import { showToast } from '@/shared/state/toast';
import { errandsTable } from '@/shared/storage/errands';
import { ownPostsTable } from '@/shared/storage/ownPosts';
import type { Post } from '@stillgrass/contract/posts';

/** Each takes effect on the phone at once. The outbox tells the server when it can. */
export function usePostActions() {
  const { t } = useTranslation();
  const { photos } = useServices();
  const queryClient = useQueryClient();
  const write = useRecordWriter();
  const offerUndo = (message: string, onPress: () => void) => showToast({ message, action: { label: t('common.action.undo'), onPress } });

  return {
    async report({ id }: Post) {
      await write(put(errandsTable, { id, kind: 'report' }));
      await hidePost(id);
      showToast({ message: t('community.menu.report.done') });
    },
    async hide({ id }: Post) {
      await hidePost(id);
      offerUndo(t('community.menu.hide.done'), () => unhidePost(id));
    },
    async block(post: Post) {
      await blockAuthorOf(post);
      // A list that was full now has room for older posts.
      queryClient.invalidateQueries({ queryKey: ['sightings'] });
      offerUndo(t('community.menu.block.done'), () => unblockAuthor(post.authorId));
    },
    /** Always tells the server, since the post may be on its way there at this moment. */
    async deleteOwn(id: string) {
      await write(remove(ownPostsTable, id), put(errandsTable, { id, kind: 'delete' }));
      await Promise.all([hidePost(id), photos.remove(id)]);
    },
    retry: (post: OwnPost) => write(put(ownPostsTable, requeuePost(post))),
    async reopen({ id, mode, caption, lat, lon }: OwnPost) {
      await updateDraft({ photoId: id, mode, caption, point: lat === null || lon === null ? null : { lat, lon } });
      await write(remove(ownPostsTable, id));
      router.navigate('/posts/new');
    },
  };
}

import { useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';

import { allowedBy } from '@/shared/domain/sightings';
import { findListedPost } from '@/shared/queries/feed';
import { useRecords } from '@/shared/queries/records';
import { useModeration } from '@/shared/state/moderation';
import { ownPostsTable } from '@/shared/storage/ownPosts';

export function usePost(id: string) {
  const queryClient = useQueryClient();
  const listed = useMemo(() => findListedPost(queryClient, id), [queryClient, id]);
  const own = useRecords(ownPostsTable).find((post) => post.id === id);
  const isAllowed = allowedBy(useModeration());
  const post = listed ?? own?.published;

  return { post: post && isAllowed(post) ? post : null, isOwn: Boolean(own) };
}

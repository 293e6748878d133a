import { unsentOf } from '@/shared/domain/outbox';
import { isExpired } from '@/shared/domain/sightings';
import { useRecords } from '@/shared/queries/records';
import { useNow } from '@/shared/state/clock';
import { ownPostsTable } from '@/shared/storage/ownPosts';

export function useMyPosts() {
  const newestFirst = [...useRecords(ownPostsTable)].reverse();
  const now = useNow();

  return {
    unsent: unsentOf(newestFirst),
    posts: newestFirst.flatMap((own) => own.published ?? []).filter((post) => !isExpired(post, now)),
  };
}

import { unsentOf } from '@/shared/domain/outbox';
import { useFeed } from '@/shared/queries/feed';
import { useHome } from '@/shared/queries/home';
import { useRecords } from '@/shared/queries/records';
import { useFeedScope } from '@/shared/queries/sightings';
import { useOnline } from '@/shared/state/online';
import { useMode, useSettings } from '@/shared/state/settings';
import { ownPostsTable } from '@/shared/storage/ownPosts';
import { useIsInFront } from '@/shared/ui/page/useIsInFront';
import { useAction } from '@/shared/ui/useAction';

export function useCommunity() {
  const home = useHome();
  const mode = useMode();
  const online = useOnline();
  const feed = useFeed(useFeedScope(home, mode), useIsInFront());
  const unsent = unsentOf(useRecords(ownPostsTable));

  return {
    ...feed,
    mode,
    districtName: useSettings((settings) => settings.districtName),
    // A post whose reply was lost is in the feed already.
    unsent: unsent.filter((own) => own.mode === mode && !feed.posts.some(({ id }) => id === own.id)).reverse(),
    isUnreachable: feed.isUnreachable || !online,
    refresh: useAction(feed.refresh),
  };
}

import { queryOptions, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { MINUTE_MS } from '@/shared/domain/calendar';
import type { Place } from '@/shared/domain/place';
import { allowedBy, feedScopeOf, isExpired, withJustSent, type Listing } from '@/shared/domain/sightings';
import { syncSightings } from '@/shared/domain/sightingsSync';
import type { CommunityApi } from '@/shared/services/communityApi';
import { useServices } from '@/shared/services/services';
import { useNow } from '@/shared/state/clock';
import { useModeration } from '@/shared/state/moderation';
import { ownPostsTable } from '@/shared/storage/ownPosts';
import type { Mode } from '@stillgrass/contract/mode';
import type { FeedScope, Post } from '@stillgrass/contract/posts';

import { useRecords } from './records';

const POSTS_FRESH_MS = 30 * MINUTE_MS;

const LAUNCHED_AT = Date.now();

/** Asked for once at each launch, and then at most every half hour. */
export function sightingsQuery(community: CommunityApi, scope: FeedScope) {
  return queryOptions({
    queryKey: ['sightings', scope],
    queryFn: async ({ client, queryKey }): Promise<Listing> => ({
      askedAt: new Date().toISOString(),
      posts: await syncSightings({
        saved: client.getQueryData<Listing>(queryKey)?.posts ?? [],
        readPage: (paging) => community.listPosts({ ...scope, ...paging }),
        readTally: (since) => community.tallyPosts({ ...scope, since }),
        isAllowed: allowedBy(useModeration.getState()),
      }),
    }),
    meta: { saved: true },
    staleTime: ({ state }) => (state.dataUpdatedAt < LAUNCHED_AT ? 0 : POSTS_FRESH_MS),
  });
}

/** What the user may see of a listing. The array keeps its identity as the minutes pass, until a post expires. */
export function useVisiblePosts(listing: Listing | undefined, scope: FeedScope): Post[] {
  const ownPosts = useRecords(ownPostsTable);
  const moderation = useModeration();
  const now = useNow();

  const allowed = useMemo(
    () => withJustSent(listing, ownPosts, scope).filter(allowedBy(moderation)),
    [listing, ownPosts, scope, moderation],
  );
  const liveCount = allowed.findLastIndex((post) => !isExpired(post, now)) + 1;
  return useMemo(() => allowed.slice(0, liveCount), [allowed, liveCount]);
}

export function useFeedScope({ lat, lon, districtKey }: Place, mode: Mode): FeedScope {
  return useMemo(() => feedScopeOf({ lat, lon, districtKey }, mode), [lat, lon, districtKey, mode]);
}

/** The sent posts of a place's district that the user can see, newest first, for the score and the map. */
export function useSightings(place: Place, mode: Mode): Post[] {
  const scope = useFeedScope(place, mode);
  return useVisiblePosts(useQuery(sightingsQuery(useServices().community, scope)).data, scope);
}

import {
  infiniteQueryOptions,
  useInfiniteQuery,
  useQuery,
  useQueryClient,
  type InfiniteData,
  type QueryClient,
} from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';

import { MINUTE_MS } from '@/shared/domain/calendar';
import type { Listing } from '@/shared/domain/sightings';
import { joinNewest } from '@/shared/domain/sightingsSync';
import type { CommunityApi } from '@/shared/services/communityApi';
import { useServices } from '@/shared/services/services';
import type { FeedPage, FeedScope, Post } from '@stillgrass/contract/posts';

import { sightingsQuery, useVisiblePosts } from './sightings';

type Page = FeedPage & Listing;

/** Coming back to a scrolled feed after this long starts again from its top. */
const PLACE_KEPT_MS = 10 * MINUTE_MS;

/** A refetch downloads every loaded page again, so a feed that was scrolled refreshes only when the user asks. */
const unlessScrolled = ({ state }: { state: { data?: InfiniteData<Page> } }) => !state.data?.pages[1];

function feedQuery(community: CommunityApi, scope: FeedScope) {
  /** Keeps the score and the map in step with the top of the feed, usually at no further cost. */
  function shareWithSightings(client: QueryClient, newest: Page) {
    const { queryKey } = sightingsQuery(community, scope);
    const { data: saved, dataUpdatedAt: updatedAt } = client.getQueryState(queryKey) ?? {};
    const posts = saved && joinNewest(newest, saved.posts);
    // The older posts are as unchecked as before, so the list keeps its age.
    if (posts) client.setQueryData(queryKey, { posts, askedAt: newest.askedAt }, { updatedAt });
    else client.invalidateQueries({ queryKey }, { cancelRefetch: false });
  }

  return infiniteQueryOptions({
    queryKey: ['feed', scope],
    initialPageParam: '',
    async queryFn({ client, pageParam: cursor, signal }): Promise<Page> {
      const askedAt = new Date().toISOString();
      const page = { ...(await community.listPosts({ ...scope, cursor }, signal)), askedAt };
      if (!cursor) shareWithSightings(client, page);
      return page;
    },
    getNextPageParam: (page) => page.nextCursor,
    staleTime: MINUTE_MS,
    refetchOnMount: unlessScrolled,
    refetchOnWindowFocus: unlessScrolled,
    refetchOnReconnect: unlessScrolled,
  });
}

/** The paged feed. Until it answers, and past the page at which it fails, the district's saved sightings stand in. */
export function useFeed(scope: FeedScope, isOnScreen: boolean) {
  const { community } = useServices();
  const queryClient = useQueryClient();
  const options = feedQuery(community, scope);
  const { data: saved } = useQuery(sightingsQuery(community, scope));
  const { data, isError, isFetching, hasNextPage, fetchNextPage, refetch } = useInfiniteQuery({ ...options, subscribed: isOnScreen });

  useEffect(() => {
    const { queryKey } = feedQuery(community, scope);
    const state = queryClient.getQueryState(queryKey);
    if (isOnScreen && state?.data?.pages[1] && Date.now() - state.dataUpdatedAt > PLACE_KEPT_MS) queryClient.resetQueries({ queryKey });
  }, [isOnScreen, community, scope, queryClient]);

  const listing = useMemo(() => {
    if (!data?.pages[0]) return saved;
    const loaded = { posts: data.pages.flatMap((page) => page.posts), nextCursor: data.pages.at(-1)?.nextCursor ?? null };
    return { askedAt: data.pages[0].askedAt, posts: (isError && saved && joinNewest(loaded, saved.posts)) || loaded.posts };
  }, [data, isError, saved]);
  const posts = useVisiblePosts(listing, scope);

  // A page of hidden or blocked posts adds no row, so the list would never ask for the next one.
  const lastPage = data?.pages.at(-1);
  const addedNoRow = !lastPage?.posts.some(({ id }) => id === posts.at(-1)?.id);
  const canLoadMore = hasNextPage && !isFetching && !isError;
  useEffect(() => {
    if (isOnScreen && addedNoRow && canLoadMore) fetchNextPage();
  }, [isOnScreen, addedNoRow, canLoadMore, fetchNextPage, lastPage]);

  return {
    posts,
    updatedAt: listing && new Date(listing.askedAt),
    isUnreachable: isError,
    isFetching,
    hasMore: hasNextPage,
    loadMore: () => hasNextPage && !isFetching && fetchNextPage(),
    async refresh() {
      queryClient.setQueryData(options.queryKey, (all) => all && { pages: all.pages.slice(0, 1), pageParams: all.pageParams.slice(0, 1) });
      await refetch();
    },
  };
}

/** The server has no request for one post, so a post is opened from a list that holds it. */
export function findListedPost(queryClient: QueryClient, id: string): Post | undefined {
  const pages = queryClient.getQueriesData<InfiniteData<Page>>({ queryKey: ['feed'] }).flatMap(([, feed]) => feed?.pages ?? []);
  const saved = queryClient.getQueriesData<Listing>({ queryKey: ['sightings'] }).flatMap(([, listing]) => listing ?? []);
  return [...pages, ...saved].flatMap(({ posts }) => posts).find((post) => post.id === id);
}

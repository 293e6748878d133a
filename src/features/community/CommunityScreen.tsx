import { useDeferredValue, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { FlatList } from 'react-native';

import { Button } from '@/shared/ui/Button';
import { TabScreen } from '@/shared/ui/page/TabScreen';

import { EmptyFeed } from './components/EmptyFeed';
import { FeedHeader } from './components/FeedHeader';
import { FIRST_ROWS, PostList } from './components/PostList';
import { useCommunity } from './useCommunity';

export function CommunityScreen() {
  const { t } = useTranslation();
  const { mode, districtName, posts, unsent, updatedAt, isUnreachable, isFetching, hasMore, loadMore, refresh } = useCommunity();
  const list = useRef<FlatList>(null);

  // The other mode's feed opens at its top, and its further rows follow by a frame.
  const isOpening = useDeferredValue(mode) !== mode;
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [mode]);

  return (
    <TabScreen scroll={false}>
      <PostList
        ref={list}
        posts={isOpening ? posts.slice(0, FIRST_ROWS) : posts}
        unsent={unsent}
        refreshing={refresh.busy}
        onRefresh={refresh.run}
        onEndReached={isUnreachable || isOpening ? null : loadMore}
        ListHeaderComponent={
          <FeedHeader
            districtName={districtName}
            staleSince={isUnreachable ? updatedAt : undefined}
            refreshing={refresh.busy}
            onRefresh={refresh.run}
          />
        }
        ListEmptyComponent={<EmptyFeed mode={mode} isKnown={Boolean(updatedAt) && !hasMore} isUnreachable={isUnreachable} />}
        ListFooterComponent={
          hasMore ? <Button variant="text" label={t('community.feed.more')} busy={isFetching} onPress={loadMore} /> : null
        }
      />
    </TabScreen>
  );
}

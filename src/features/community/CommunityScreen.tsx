import { useTranslation } from 'react-i18next';

import { Button } from '@/shared/ui/Button';
import { TabScreen } from '@/shared/ui/page/TabScreen';

import { EmptyFeed } from './components/EmptyFeed';
import { FeedHeader } from './components/FeedHeader';
import { PostList } from './components/PostList';
import { useCommunity } from './useCommunity';

export function CommunityScreen() {
  const { t } = useTranslation();
  const { mode, districtName, posts, unsent, updatedAt, isUnreachable, isFetching, hasMore, loadMore, refresh } = useCommunity();

  return (
    <TabScreen scroll={false}>
      <PostList
        key={mode}
        posts={posts}
        unsent={unsent}
        refreshing={refresh.busy}
        onRefresh={refresh.run}
        onEndReached={isUnreachable ? null : loadMore}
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

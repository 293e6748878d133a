import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/shared/ui/EmptyState';
import { Screen } from '@/shared/ui/page/Screen';

import { PostList } from './components/PostList';
import { useMyPosts } from './useMyPosts';

export function MyPostsScreen() {
  const { t } = useTranslation();
  const { unsent, posts } = useMyPosts();

  return (
    <Screen title={t('community.mine.title')} scroll={false}>
      <PostList
        unsent={unsent}
        posts={posts}
        ListEmptyComponent={
          <EmptyState
            icon="albums-outline"
            title={t('community.mine.empty.title')}
            body={t('community.mine.empty.body')}
            action={{ icon: 'camera', label: t('community.form.title'), onPress: () => router.navigate('/posts/new') }}
          />
        }
      />
    </Screen>
  );
}

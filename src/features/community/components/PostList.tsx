import { useState, type Ref } from 'react';
import { FlatList, type FlatListProps } from 'react-native';

import type { OwnPost } from '@/shared/domain/outbox';
import { useRecords } from '@/shared/queries/records';
import { ownPostsTable } from '@/shared/storage/ownPosts';
import { pageContent } from '@/shared/ui/page/PageBody';
import type { Post } from '@stillgrass/contract/posts';

import { PostCard } from './PostCard';
import { PostOptions } from './PostOptions';
import { UnsentCard } from './UnsentCard';

type Row = OwnPost | Post;
type Props = { unsent: OwnPost[]; posts: Post[]; ref?: Ref<FlatList<Row>> } & Omit<FlatListProps<Row>, 'data' | 'renderItem'>;

/** Each drawn row downloads a thumbnail, so few are drawn beyond the screen. */
export const FIRST_ROWS = 2;

export function PostList({ unsent, posts, ...list }: Props) {
  const ownIds = new Set(useRecords(ownPostsTable).map(({ id }) => id));
  const [chosen, setChosen] = useState<Post | null>(null);

  return (
    <>
      <FlatList
        data={[...unsent, ...posts]}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) =>
          'syncState' in item ? <UnsentCard post={item} /> : <PostCard post={item} isOwn={ownIds.has(item.id)} onOptions={setChosen} />
        }
        initialNumToRender={FIRST_ROWS}
        windowSize={5}
        contentContainerStyle={pageContent}
        {...list}
      />
      {chosen && <PostOptions post={chosen} isOwn={ownIds.has(chosen.id)} onClose={() => setChosen(null)} />}
    </>
  );
}

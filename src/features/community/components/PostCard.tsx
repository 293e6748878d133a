import { router } from 'expo-router';
import { memo } from 'react';

import { space } from '@/shared/theme/tokens';
import { Card } from '@/shared/ui/Card';
import { Row, Stack } from '@/shared/ui/Stack';
import { Touchable } from '@/shared/ui/Touchable';
import type { Post } from '@stillgrass/contract/posts';

import { Caption } from './Caption';
import { ServerPhoto } from './Photo';
import { PostFacts } from './PostFacts';
import { PostOptionsButton } from './PostOptions';

type Props = { post: Post; isOwn: boolean; onOptions(post: Post): void };

export const PostCard = memo(function PostCard({ post, isOwn, onOptions }: Props) {
  return (
    <Card role="article" style={{ padding: 0, gap: 0, overflow: 'hidden' }}>
      <Touchable onPress={() => router.navigate(`/posts/${post.id}`)}>
        <ServerPhoto path={post.thumbnailPath} style={{ aspectRatio: 16 / 10 }} />
        <Caption text={post.caption} style={{ paddingHorizontal: space.lg, paddingTop: space.md }} />
      </Touchable>
      <Row style={{ padding: space.xs, paddingStart: space.lg }}>
        <Stack fill>
          <PostFacts post={post} isOwn={isOwn} />
        </Stack>
        <PostOptionsButton isOwn={isOwn} onPress={() => onOptions(post)} />
      </Row>
    </Card>
  );
});

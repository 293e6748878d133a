import { useTranslation } from 'react-i18next';

import { useFormat } from '@/shared/i18n/useFormat';
import { useNow } from '@/shared/state/clock';
import { Badge } from '@/shared/ui/Badge';
import { Row } from '@/shared/ui/Stack';
import { Text } from '@/shared/ui/Text';
import type { Post } from '@stillgrass/contract/posts';

import { SyncBadge } from './SyncBadge';

type Props = { post: Post; isOwn: boolean };

export function PostFacts({ post, isOwn }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();

  return (
    <Row wrap>
      <Text variant="caption" muted>
        {format.ago(new Date(post.createdAt), now)}
      </Text>
      {isOwn && <SyncBadge state="sent" />}
      {post.lat !== null && <Badge tone="info" icon="location" label={t('community.post.located')} />}
    </Row>
  );
}

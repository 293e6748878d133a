import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Failure, OwnPost } from '@/shared/domain/outbox';
import { isBlank, useDraft } from '@/shared/state/draft';
import { useOnline } from '@/shared/state/online';
import { radius } from '@/shared/theme/tokens';
import { useLargeText } from '@/shared/theme/useTheme';
import { Button } from '@/shared/ui/Button';
import { Card } from '@/shared/ui/Card';
import { Row, Stack } from '@/shared/ui/Stack';
import { Text } from '@/shared/ui/Text';
import { useAction } from '@/shared/ui/useAction';

import { usePostActions } from '../usePostActions';
import { Caption } from './Caption';
import { DeletePostDialog } from './DeletePostDialog';
import { KeptPhoto } from './Photo';
import { SyncBadge } from './SyncBadge';

type Props = { post: OwnPost };

const REASONS = {
  unreachable: 'unreachable',
  photo_lost: 'photoLost',
  profane_caption: 'caption',
  invalid_photo: 'photo',
  too_large: 'photo',
  post_limit: 'dailyLimit',
  address_limit: 'networkLimit',
  banned: 'banned',
  invalid_input: 'refused',
  not_found: 'refused',
  id_taken: 'refused',
  report_limit: 'refused',
} as const satisfies Record<Failure, string>;

const grow = { flexGrow: 1 };

export function UnsentCard({ post }: Props) {
  const { t } = useTranslation();
  const online = useOnline();
  const largeText = useLargeText();
  const actions = usePostActions();
  const retry = useAction(actions.retry);
  const reopen = useAction(actions.reopen);
  const formIsFree = useDraft(isBlank);
  const [discarding, setDiscarding] = useState(false);

  const reason = post.syncState === 'failed' && post.failure ? REASONS[post.failure] : null;
  const canEdit = formIsFree && (reason === 'caption' || reason === 'photo');
  const progress = online ? t('community.outbox.uploading') : t('community.outbox.offline');

  return (
    <Card role="article">
      <Stack style={!largeText && { flexDirection: 'row' }}>
        <KeptPhoto id={post.id} style={{ width: 88, height: 88, borderRadius: radius.md }} />
        <Stack gap="xs" fill={!largeText}>
          <SyncBadge state={post.syncState} />
          <Caption text={post.caption} />
          <Text variant="caption" muted>
            {reason ? t(`community.outbox.failure.${reason}`) : progress}
          </Text>
        </Stack>
      </Stack>
      <Row wrap gap="none">
        <Button variant="text" label={t('common.discard.confirm')} style={grow} onPress={() => setDiscarding(true)} />
        {canEdit && <Button variant="text" label={t('common.action.edit')} style={grow} onPress={() => reopen.run(post)} />}
        {reason && (
          <Button variant="secondary" icon="refresh" label={t('community.outbox.retry')} style={grow} onPress={() => retry.run(post)} />
        )}
      </Row>
      {discarding && <DeletePostDialog id={post.id} confirmLabel={t('common.discard.confirm')} onCancel={() => setDiscarding(false)} />}
    </Card>
  );
}

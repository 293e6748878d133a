import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useFormat } from '@/shared/i18n/useFormat';
import { useNow } from '@/shared/state/clock';
import { Button } from '@/shared/ui/Button';
import { IconButton } from '@/shared/ui/IconButton';
import { Notice } from '@/shared/ui/Notice';
import { PageTitle } from '@/shared/ui/page/TabScreen';
import { Row, Stack } from '@/shared/ui/Stack';

type Props = { districtName: string | null; staleSince: Date | undefined; refreshing: boolean; onRefresh(): void };

const grow = { flexGrow: 1 };

export function FeedHeader({ districtName, staleSince, refreshing, onRefresh }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const subtitle = districtName ? t('community.feed.inDistrict', { district: format.isolate(districtName) }) : t('community.feed.nearby');

  return (
    <Stack gap="lg">
      <Row>
        <Stack fill>
          <PageTitle title={t('common.tabs.community')} subtitle={subtitle} />
        </Stack>
        <IconButton icon="refresh" label={t('community.feed.refresh')} busy={refreshing} onPress={onRefresh} />
      </Row>
      <Row wrap align="stretch">
        <Button icon="camera" label={t('community.form.title')} style={grow} onPress={() => router.navigate('/posts/new')} />
        <Button
          variant="secondary"
          icon="albums-outline"
          label={t('community.mine.title')}
          style={grow}
          onPress={() => router.navigate('/posts/mine')}
        />
      </Row>
      {staleSince && (
        <Notice tone="moderate" icon="cloud-offline-outline" text={t('community.feed.saved', { when: format.ago(staleSince, now) })} />
      )}
    </Stack>
  );
}

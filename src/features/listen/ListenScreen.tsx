import { useTranslation } from 'react-i18next';

import { Badge } from '@/shared/ui/Badge';
import { BulletList } from '@/shared/ui/BulletList';
import { Card } from '@/shared/ui/Card';
import { EmptyState } from '@/shared/ui/EmptyState';
import { ErrorNotice, Notice } from '@/shared/ui/Notice';
import { Screen } from '@/shared/ui/page/Screen';

import { MeterCard } from './components/MeterCard';
import { useListen } from './useListen';

export function ListenScreen() {
  const { t } = useTranslation();
  const { status, readings, start, stop, openSettings } = useListen();

  return (
    <Screen title={t('listen.title')}>
      <Badge tone="info" icon="flask" label={t('listen.experimental')} />
      <Notice title={t('listen.notIdentification')} text={t('listen.why')} />
      <ErrorNotice text={status === 'failed' ? t('listen.failed') : null} />
      {status === 'denied' ? (
        <Card>
          <EmptyState
            icon="mic-off-outline"
            title={t('listen.denied.title')}
            body={t('listen.denied.reason')}
            action={{ label: t('common.action.openSettings'), onPress: openSettings }}
          />
        </Card>
      ) : (
        <>
          <MeterCard readings={readings} listening={status === 'on'} onStart={start} onStop={stop} />
          <Card title={t('listen.how.title')}>
            <BulletList items={[t('listen.how.distance'), t('listen.how.range'), t('listen.how.privacy')]} />
          </Card>
        </>
      )}
    </Screen>
  );
}

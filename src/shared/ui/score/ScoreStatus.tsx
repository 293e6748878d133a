import { useTranslation } from 'react-i18next';

import { useFormat } from '@/shared/i18n/useFormat';
import type { WeatherStatus } from '@/shared/queries/risk';
import { useNow } from '@/shared/state/clock';
import { Card } from '@/shared/ui/Card';
import { EmptyState } from '@/shared/ui/EmptyState';
import { Notice } from '@/shared/ui/Notice';

type Props = { status: WeatherStatus };

/** Draws nothing while the weather is fresh. */
export function LastUpdatedBanner({ status: { staleSince } }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  if (!staleSince) return null;
  return <Notice icon="cloud-offline" title={t('risk.lastUpdated', { ago: format.ago(staleSince, now) })} text={t('risk.fromSaved')} />;
}

/** Stands where a score would, and says why there is none. */
export function MissingScore({ status: { missing, fetching, refresh } }: Props) {
  const { t } = useTranslation();
  const title = t(`risk.missing.${missing}`);
  return (
    <Card>
      {missing === 'loading' ? (
        <EmptyState icon="loading" title={title} />
      ) : (
        <EmptyState
          icon="cloud-offline-outline"
          title={title}
          action={{ label: t('common.action.retry'), onPress: refresh, busy: fetching }}
        />
      )}
    </Card>
  );
}

import { useTranslation } from 'react-i18next';

import { Badge } from '@/shared/ui/Badge';

import type { PinEntry } from '../pinEntries';

type Props = { entry: PinEntry; large?: boolean };

/** Active terrain has no status to show. */
export function StatusBadge({ entry: { pin, countdown, tone }, large }: Props) {
  const { t } = useTranslation();
  const look = { tone, large };

  switch (countdown?.stage) {
    case 'waiting':
      return <Badge {...look} icon="hourglass-outline" label={t('map.status.daysLeft', { count: countdown.daysLeft })} />;
    case 'due':
      return <Badge {...look} icon="time" label={t('map.status.due', { count: countdown.daysLeft })} />;
    case 'overdue':
      return <Badge {...look} icon="alert-circle" label={t('map.status.overdue')} />;
    default:
      return pin.status === 'resolved' && <Badge {...look} icon="checkmark-done" label={t('map.status.resolved')} />;
  }
}

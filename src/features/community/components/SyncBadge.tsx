import { useTranslation } from 'react-i18next';

import type { OwnPost } from '@/shared/domain/outbox';
import { Badge } from '@/shared/ui/Badge';

type Props = { state: OwnPost['syncState'] };

const LOOKS = {
  pending: { tone: 'moderate', icon: 'time' },
  sent: { tone: 'low', icon: 'checkmark-circle' },
  failed: { tone: 'very_high', icon: 'alert-circle' },
} as const;

export function SyncBadge({ state }: Props) {
  const { t } = useTranslation();
  return <Badge {...LOOKS[state]} label={t(`community.outbox.state.${state}`)} />;
}

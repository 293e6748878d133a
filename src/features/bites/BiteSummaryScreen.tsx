import { useTranslation } from 'react-i18next';

import type { TickBite } from '@/shared/domain/bite';
import { useToday } from '@/shared/state/clock';
import { Screen } from '@/shared/ui/page/Screen';
import { Text } from '@/shared/ui/Text';

import { BiteFacts } from './components/BiteFacts';
import { SymptomHistory } from './components/SymptomHistory';

type Props = { bite: TickBite };

/** For a clinician to read. It has no control that could change the record while the phone is in other hands. */
export function BiteSummaryScreen({ bite }: Props) {
  const { t } = useTranslation();
  const today = useToday();

  return (
    <Screen title={t('bites.summary.title')}>
      <BiteFacts bite={bite} today={today} />
      <SymptomHistory bite={bite} today={today} />
      <Text variant="caption" muted>
        {t('bites.summary.source')}
      </Text>
    </Screen>
  );
}

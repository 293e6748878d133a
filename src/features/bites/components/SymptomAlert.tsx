import { useTranslation } from 'react-i18next';

import type { TickBite } from '@/shared/domain/bite';
import type { Urgency } from '@/shared/domain/biteSymptoms';
import { BITE_STATUS_LOOKS } from '@/shared/ui/bites/biteLooks';
import { WarningCard } from '@/shared/ui/WarningCard';

import { SummaryButton } from './SummaryButton';

type Props = { bite: TickBite; urgency: Urgency };

export function SymptomAlert({ bite, urgency }: Props) {
  const { t } = useTranslation();
  const daysWithSymptoms = bite.symptomLog.filter(({ symptoms }) => symptoms.length > 0).length;

  return (
    <WarningCard
      // A new card for each day with symptoms, so that screen readers say it again.
      key={daysWithSymptoms}
      announce
      label={t(`bites.alert.${urgency}.label`)}
      title={t(`bites.alert.${urgency}.title`)}
      body={t(`bites.alert.${urgency}.body`)}
      {...BITE_STATUS_LOOKS[urgency]}
    >
      <SummaryButton biteId={bite.id} />
    </WarningCard>
  );
}

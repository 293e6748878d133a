import { useTranslation } from 'react-i18next';

import { WarningCard } from '@/shared/ui/WarningCard';

export function TickWarningCard() {
  const { t } = useTranslation();
  return <WarningCard label={t('bites.alert.facility.label')} title={t('bites.alert.facility.title')} body={t('firstAid.tick.warning')} />;
}

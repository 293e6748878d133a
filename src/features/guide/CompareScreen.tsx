import { useTranslation } from 'react-i18next';

import { useMode } from '@/shared/state/settings';
import { Card } from '@/shared/ui/Card';
import { Notice } from '@/shared/ui/Notice';
import { Screen } from '@/shared/ui/page/Screen';

import { ComparisonPlate } from './plates/ComparisonPlate';

export function CompareScreen() {
  const { t } = useTranslation();
  const mode = useMode();

  return (
    <Screen title={t('guide.compare.title')}>
      <Card title={t(`guide.compare.${mode}`)}>
        <ComparisonPlate mode={mode} />
      </Card>
      <Notice text={t('guide.compare.caution')} />
    </Screen>
  );
}

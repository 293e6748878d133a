import { useTranslation } from 'react-i18next';

import { useTheme } from '@/shared/theme/useTheme';
import { BulletList } from '@/shared/ui/BulletList';
import { Screen } from '@/shared/ui/page/Screen';
import { WarningCard } from '@/shared/ui/WarningCard';

import { IllnessCard } from './components/IllnessCard';
import { SmallPrint } from './components/SmallPrint';

/** Of dengue and malaria together, so that nobody has to tell the two apart before acting. */
const EMERGENCY_SIGNS = ['belly', 'bleeding', 'tiredness', 'consciousness', 'breathing', 'jaundice'] as const;

export function MosquitoFirstAidScreen() {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <Screen title={t('firstAid.mosquito.title')}>
      <WarningCard
        tone="very_high"
        icon="alert-circle"
        label={t('bites.alert.emergency.label')}
        title={t('firstAid.mosquito.emergency.title')}
      >
        <BulletList color={colors.tone.very_high.fill} items={EMERGENCY_SIGNS.map((sign) => t(`firstAid.mosquito.emergency.${sign}`))} />
      </WarningCard>
      <IllnessCard illness="dengue" />
      <IllnessCard illness="malaria" />
      <SmallPrint mode="mosquito" />
    </Screen>
  );
}

import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useTheme } from '@/shared/theme/useTheme';
import { TickWarningCard } from '@/shared/ui/bites/TickWarningCard';
import { BulletList } from '@/shared/ui/BulletList';
import { Button } from '@/shared/ui/Button';
import { Card } from '@/shared/ui/Card';
import { Screen } from '@/shared/ui/page/Screen';
import { Text } from '@/shared/ui/Text';

import { RemovalSteps } from './components/RemovalSteps';
import { SmallPrint } from './components/SmallPrint';

const MISTAKES = ['touch', 'twist', 'smother', 'test'] as const;

export function TickFirstAidScreen() {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <Screen
      title={t('firstAid.tick.title')}
      footer={<Button icon="add" label={t('firstAid.tick.log')} onPress={() => router.navigate('/bites/new')} />}
    >
      <TickWarningCard />
      <RemovalSteps />
      <Card title={t('firstAid.tick.avoid.title')}>
        <BulletList
          icon="close-circle"
          color={colors.tone.very_high.fill}
          items={MISTAKES.map((mistake) => t(`firstAid.tick.avoid.${mistake}`))}
        />
      </Card>
      <Card title={t('firstAid.tick.watch.title')}>
        <Text>{t('firstAid.tick.watch.body')}</Text>
      </Card>
      <SmallPrint mode="tick" />
    </Screen>
  );
}

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { radius } from '@/shared/theme/tokens';
import { useLargeText, useTheme } from '@/shared/theme/useTheme';
import { Card } from '@/shared/ui/Card';
import { Row, Stack } from '@/shared/ui/Stack';
import { Text } from '@/shared/ui/Text';

import { RemovalDrawing } from '../drawings/RemovalDrawing';

const STEPS = ['grip', 'pull', 'seal', 'wash', 'search'] as const;

/** On a narrower screen, long words no longer fit beside a drawing. */
const SIDE_BY_SIDE_WIDTH = 360;

export function RemovalSteps() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { width } = useSafeAreaFrame();
  const stacked = useLargeText() || width < SIDE_BY_SIDE_WIDTH;
  const Step = stacked ? Stack : Row;

  return (
    <Card title={t('firstAid.tick.removal')}>
      <Stack role="list" gap="lg">
        {STEPS.map((step, index) => (
          <Step key={step} role="listitem" gap="md" align="flex-start">
            <View aria-hidden style={{ borderRadius: radius.md, overflow: 'hidden' }}>
              <RemovalDrawing step={step} size={stacked ? 160 : 116} />
            </View>
            <Stack gap="none" fill={!stacked} style={{ maxWidth: '100%' }}>
              <Text variant="captionStrong" color={colors.accent}>
                {t('firstAid.tick.step', { number: index + 1 })}
              </Text>
              <Text variant="bodyStrong">{t(`firstAid.tick.steps.${step}.title`)}</Text>
              <Text>{t(`firstAid.tick.steps.${step}.body`)}</Text>
            </Stack>
          </Step>
        ))}
      </Stack>
    </Card>
  );
}

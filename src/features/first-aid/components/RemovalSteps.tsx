import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { radius } from '@/shared/theme/tokens';
import { useLargeText, useTheme } from '@/shared/theme/useTheme';
import { Card } from '@/shared/ui/Card';
import { Row, Stack } from '@/shared/ui/Stack';
import { Text } from '@/shared/ui/Text';

import { RemovalDrawing } from '../drawings/RemovalDrawing';

const STEPS = ['grip', 'pull', 'seal', 'wash', 'search'] as const;

export function RemovalSteps() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const stacked = useLargeText();
  const Step = stacked ? Stack : Row;

  return (
    <Card title={t('firstAid.tick.removal')}>
      <Stack role="list" gap="lg">
        {STEPS.map((step, index) => (
          <Step key={step} role="listitem" gap="md" align="flex-start">
            <View aria-hidden style={{ borderRadius: radius.md, overflow: 'hidden' }}>
              <RemovalDrawing step={step} size={stacked ? 200 : 116} />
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

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { protectionScore } from '@/shared/domain/protection';
import { useFormat } from '@/shared/i18n/useFormat';
import { space } from '@/shared/theme/tokens';
import { useLargeText, useTheme } from '@/shared/theme/useTheme';
import { Button } from '@/shared/ui/Button';
import { Card } from '@/shared/ui/Card';
import { ProgressArc } from '@/shared/ui/ProgressArc';
import { Row, Stack } from '@/shared/ui/Stack';
import { Text } from '@/shared/ui/Text';

type Props = { done: number; total: number; canReset: boolean; onReset(): void };

export function ProtectionCard({ done, total, canReset, onReset }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const { colors } = useTheme();
  const largeText = useLargeText();
  const score = protectionScore(done, total);
  const Layout = largeText ? Stack : Row;

  return (
    <Card>
      <Layout gap="lg" align="center">
        <Stack gap="xs" align="center">
          <View accessible role="img" aria-label={t('checklist.score.spoken', { score, done, total })}>
            <ProgressArc fraction={done / total} size={largeText ? 172 : 104} thickness={space.md} color={colors.accent}>
              <Text variant="figure">{format.number(score)}</Text>
            </ProgressArc>
          </View>
          <Text variant="caption" muted>
            {t('common.estimated')}
          </Text>
        </Stack>
        <Stack gap="xs" fill={!largeText} style={{ maxWidth: '100%' }}>
          <Text role="heading" aria-level={2} variant="heading" center={largeText}>
            {t('checklist.score.title')}
          </Text>
          <Text variant="bodyStrong" color={colors.tone.low.ink} center={largeText}>
            {t('checklist.score.count', { done, total })}
          </Text>
          <Text variant="caption" muted center={largeText}>
            {t('checklist.score.lapse')}
          </Text>
        </Stack>
      </Layout>
      <Button variant="secondary" icon="refresh" label={t('checklist.reset')} disabled={!canReset} onPress={onReset} />
    </Card>
  );
}

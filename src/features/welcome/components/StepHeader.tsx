import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { radius } from '@/shared/theme/tokens';
import { useTheme } from '@/shared/theme/useTheme';
import { IconButton } from '@/shared/ui/IconButton';
import { PageTitle } from '@/shared/ui/page/TabScreen';
import { Row, Stack } from '@/shared/ui/Stack';
import { useAnnouncement } from '@/shared/ui/useAnnouncement';

type Props = { progress: { step: number; steps: number }; title: string; body?: string; onBack(): void };

export function StepHeader({ progress, title, body, onBack }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  useAnnouncement(title);

  return (
    <Stack gap="lg">
      <Row gap="lg">
        <IconButton raised icon="arrow-back" label={t('common.action.back')} onPress={onBack} />
        <Row accessible role="img" aria-label={t('welcome.step', progress)} fill>
          {Array.from({ length: progress.steps }, (_, index) => (
            <View
              key={index}
              style={{
                flex: 1,
                height: 6,
                borderRadius: radius.round,
                backgroundColor: index < progress.step ? colors.accent : colors.border,
              }}
            />
          ))}
        </Row>
      </Row>
      <PageTitle title={title} subtitle={body} />
    </Stack>
  );
}

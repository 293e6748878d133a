import { useTranslation } from 'react-i18next';

import { radius, space, tint, type Tone } from '@/shared/theme/tokens';
import { useLargeText, useTheme } from '@/shared/theme/useTheme';
import { Icon, type IconName } from '@/shared/ui/Icon';
import { IconButton } from '@/shared/ui/IconButton';
import { Row, Stack } from '@/shared/ui/Stack';
import { Text } from '@/shared/ui/Text';
import { Touchable } from '@/shared/ui/Touchable';

type Props = { icon: IconName; tone: Tone; title: string; body: string; onPress(): void; onDismiss(): void };

const target = {
  flex: 1,
  flexDirection: 'row',
  alignItems: 'center',
  gap: space.md,
  padding: space.md,
  paddingEnd: 0,
  borderRadius: radius.md,
} as const;

export function ReminderBanner({ icon, tone, title, body, onPress, onDismiss }: Props) {
  const { t } = useTranslation();
  const { fill, ink } = useTheme().colors.tone[tone];
  const largeText = useLargeText();

  return (
    <Row gap="none" style={{ borderRadius: radius.md, backgroundColor: tint(fill) }}>
      <Touchable onPress={onPress} style={target}>
        {!largeText && <Icon name={icon} size={24} color={ink} />}
        <Stack gap="none" fill>
          <Text variant="bodyStrong" color={ink}>
            {title}
          </Text>
          <Text variant="caption">{body}</Text>
        </Stack>
      </Touchable>
      <IconButton icon="close" color={ink} label={t('reminders.dismiss', { title })} onPress={onDismiss} />
    </Row>
  );
}

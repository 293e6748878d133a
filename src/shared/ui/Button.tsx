import { ActivityIndicator, StyleSheet, type AccessibilityProps, type StyleProp, type ViewStyle } from 'react-native';

import { radius, space, tint, type Palette } from '@/shared/theme/tokens';
import { useLargeText, useTheme } from '@/shared/theme/useTheme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export type ButtonVariant = 'primary' | 'secondary' | 'text' | 'danger';

type Props = AccessibilityProps & {
  label: string;
  onPress(): void;
  variant?: ButtonVariant;
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

const LOOKS: Record<ButtonVariant, (colors: Palette) => { ground?: string; ink: string }> = {
  primary: ({ accent, onAccent }) => ({ ground: accent, ink: onAccent }),
  secondary: ({ tone }) => ({ ground: tint(tone.low.fill), ink: tone.low.ink }),
  text: ({ tone }) => ({ ink: tone.low.ink }),
  danger: ({ tone }) => ({ ground: tint(tone.very_high.fill), ink: tone.very_high.ink }),
};

const { shape } = StyleSheet.create({
  shape: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    maxWidth: '100%',
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.md,
  },
} as const);

/** Paper's own Button cuts its label to one line and does not mirror its icon. This one wraps and mirrors. */
export function Button({ label, variant = 'primary', icon, busy, disabled, style, ...rest }: Props) {
  const { ground, ink } = LOOKS[variant](useTheme().colors);
  const largeText = useLargeText();

  return (
    <Touchable
      disabled={disabled || busy}
      aria-busy={busy}
      style={[shape, { backgroundColor: ground, opacity: disabled ? 0.45 : 1 }, style]}
      {...rest}
    >
      {busy ? <ActivityIndicator aria-hidden color={ink} /> : icon && !largeText && <Icon name={icon} color={ink} />}
      <Text variant="bodyStrong" color={ink} center>
        {label}
      </Text>
    </Touchable>
  );
}

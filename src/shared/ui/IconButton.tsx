import { ActivityIndicator, type AccessibilityProps } from 'react-native';

import { radius, TOUCH_TARGET } from '@/shared/theme/tokens';
import { useTheme } from '@/shared/theme/useTheme';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type Props = AccessibilityProps & {
  icon: IconName;
  label: string;
  onPress(): void;
  /** On a disc of its own, for a button that sits on the page or over the map. */
  raised?: boolean;
  color?: string;
  busy?: boolean;
  disabled?: boolean;
};

export function IconButton({ icon, label, raised, color, busy, disabled, ...rest }: Props) {
  const { colors } = useTheme();
  const disc = { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.border };

  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      style={[{ width: TOUCH_TARGET, alignItems: 'center', borderRadius: radius.round, opacity: disabled ? 0.35 : 1 }, raised && disc]}
      {...rest}
    >
      {busy ? <ActivityIndicator aria-hidden color={colors.accent} /> : <Icon name={icon} size={22} color={color ?? colors.text} />}
    </Touchable>
  );
}

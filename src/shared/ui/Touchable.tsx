import type { ReactNode } from 'react';
import { StyleSheet, type AccessibilityProps, type StyleProp, type ViewProps, type ViewStyle } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { tint, TOUCH_TARGET } from '@/shared/theme/tokens';
import { useTheme } from '@/shared/theme/useTheme';

type Props = AccessibilityProps &
  Pick<ViewProps, 'onLayout'> & { onPress(): void; disabled?: boolean; style?: StyleProp<ViewStyle>; children: ReactNode };

const styles = StyleSheet.create({ target: { minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET, justifyContent: 'center' } });

/** Whatever can be tapped: large enough for a thumb, and it shows the press. A button unless given another role. */
export function Touchable({ role = 'button', onPress, style, children, ...rest }: Props) {
  const pressed = tint(useTheme().colors.text);

  return (
    <TouchableRipple
      borderless
      role={role}
      rippleColor={pressed}
      underlayColor={pressed}
      onPress={() => onPress()}
      style={[styles.target, style]}
      {...rest}
    >
      <>{children}</>
    </TouchableRipple>
  );
}

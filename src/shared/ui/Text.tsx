import { Text as NativeText, type TextProps } from 'react-native';

import { textSizes, type TextVariant } from '@/shared/theme/tokens';
import { useTheme } from '@/shared/theme/useTheme';

type Props = TextProps & { variant?: TextVariant; muted?: boolean; color?: string; center?: boolean };

export function Text({ variant = 'body', muted, color, center, style, ...rest }: Props) {
  const { colors, textStyle, textScale } = useTheme();

  return (
    <NativeText
      // The phone's text size multiplies ours, up to the largest size that the layouts are made for.
      maxFontSizeMultiplier={textSizes.largest / textScale}
      style={[
        textStyle(variant),
        { flexShrink: 1, maxWidth: '100%', color: color ?? (muted ? colors.muted : colors.text) },
        center && { textAlign: 'center' },
        style,
      ]}
      {...rest}
    />
  );
}

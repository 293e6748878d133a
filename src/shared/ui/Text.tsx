import { StyleSheet, Text as NativeText, type TextProps } from 'react-native';

import { memoise } from '@/shared/domain/memoise';
import { textSizes, type TextVariant } from '@/shared/theme/tokens';
import { useTheme } from '@/shared/theme/useTheme';

type Props = TextProps & { variant?: TextVariant; muted?: boolean; color?: string; center?: boolean };

const styles = StyleSheet.create({ fitted: { flexShrink: 1, minWidth: 0, maxWidth: '100%' }, centred: { textAlign: 'center' } });
const inkStyle = memoise((color: string) => StyleSheet.create({ ink: { color } }).ink);

export function Text({ variant = 'body', muted, color, center, style, ...rest }: Props) {
  const { colors, textStyle, textScale, hyphenation } = useTheme();

  return (
    <NativeText
      // The phone's text size multiplies ours, up to the largest size that the layouts are made for.
      maxFontSizeMultiplier={textSizes.largest / textScale}
      android_hyphenationFrequency={hyphenation}
      style={[textStyle(variant), styles.fitted, inkStyle(color ?? (muted ? colors.muted : colors.text)), center && styles.centred, style]}
      {...rest}
    />
  );
}

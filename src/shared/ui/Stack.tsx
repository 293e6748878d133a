import { StyleSheet, View, type FlexStyle, type ViewProps, type ViewStyle } from 'react-native';

import { memoise } from '@/shared/domain/memoise';
import { space } from '@/shared/theme/tokens';

type Gap = keyof typeof space | 'none';

type Props = ViewProps & {
  gap?: Gap;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  /** Takes the room that its siblings leave. */
  fill?: boolean;
};

// A screen has hundreds of these, so each of their styles is made once.
const styles = StyleSheet.create({ fill: { flex: 1 }, row: { flexDirection: 'row' }, wrap: { flexWrap: 'wrap' } });
const fixed = (style: ViewStyle) => StyleSheet.create({ style }).style;
const gapStyle = memoise((gap: Gap) => fixed({ gap: gap === 'none' ? 0 : space[gap] }));
const alignStyle = memoise((alignItems: Props['align']) => fixed({ alignItems }));
const justifyStyle = memoise((justifyContent: Props['justify']) => fixed({ justifyContent }));

/** Children one under another. */
export function Stack({ gap = 'md', align, justify, fill, style, ...rest }: Props) {
  return <View style={[gapStyle(gap), alignStyle(align), justifyStyle(justify), fill && styles.fill, style]} {...rest} />;
}

/** Children side by side, from the start of the line. */
export function Row({ gap = 'sm', align = 'center', wrap, style, ...rest }: Props & { wrap?: boolean }) {
  return <Stack gap={gap} align={align} style={[styles.row, wrap && styles.wrap, style]} {...rest} />;
}

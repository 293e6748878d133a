import { View, type FlexStyle, type ViewProps } from 'react-native';

import { space } from '@/shared/theme/tokens';

type Props = ViewProps & {
  gap?: keyof typeof space | 'none';
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  /** Takes the room that its siblings leave. */
  fill?: boolean;
};

/** Children one under another. */
export function Stack({ gap = 'md', align, justify, fill, style, ...rest }: Props) {
  const layout = { gap: gap === 'none' ? 0 : space[gap], alignItems: align, justifyContent: justify };
  return <View style={[layout, fill && { flex: 1 }, style]} {...rest} />;
}

/** Children side by side, from the start of the line. */
export function Row({ gap = 'sm', align = 'center', wrap, style, ...rest }: Props & { wrap?: boolean }) {
  return <Stack gap={gap} align={align} style={[{ flexDirection: 'row', flexWrap: wrap ? 'wrap' : 'nowrap' }, style]} {...rest} />;
}

import type { TextProps } from 'react-native';

import { useFormat } from '@/shared/i18n/useFormat';
import { Text } from '@/shared/ui/Text';

type Props = Pick<TextProps, 'style' | 'selectable'> & { text: string };

/** A neighbour may write in another direction than the app's. */
export function Caption({ text, ...props }: Props) {
  const { isolate } = useFormat();
  return text ? <Text {...props}>{isolate(text)}</Text> : null;
}

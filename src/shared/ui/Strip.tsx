import type { ComponentProps } from 'react';
import { ScrollView } from 'react-native';

import { space } from '@/shared/theme/tokens';

import { Row } from './Stack';

/** A row that scrolls sideways from edge to edge of the page. Its items are as wide as their words, in any language and text size. */
export function Strip({ style, ...rest }: ComponentProps<typeof Row>) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={{ flexGrow: 0, flexShrink: 0, marginHorizontal: -space.lg }}
      contentContainerStyle={{ flexGrow: 1, paddingHorizontal: space.lg }}
    >
      <Row align="stretch" style={[{ flexGrow: 1 }, style]} {...rest} />
    </ScrollView>
  );
}

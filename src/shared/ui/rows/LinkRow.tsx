import type { ReactNode } from 'react';

import { Icon } from '@/shared/ui/Icon';
import { Touchable } from '@/shared/ui/Touchable';

import { rowShape, RowText, type RowTextProps } from './RowText';

type Props = RowTextProps & {
  onPress(): void;
  /** Leaves the app. */
  external?: boolean;
  /** Before the arrow, such as a badge. */
  trailing?: ReactNode;
};

export function LinkRow({ onPress, external, trailing, ...text }: Props) {
  return (
    <Touchable role={external ? 'link' : 'button'} onPress={onPress} style={rowShape}>
      <RowText {...text} />
      {trailing}
      <Icon name={external ? 'open-outline' : 'chevron-forward'} size={18} />
    </Touchable>
  );
}

import type { ComponentProps, ReactNode } from 'react';

import { useTheme } from '@/shared/theme/useTheme';
import { Touchable } from '@/shared/ui/Touchable';

type Props = Omit<ComponentProps<typeof Touchable>, 'children'> & {
  chosen: boolean;
  /** Has an edge and a ground also while it is not chosen. */
  outlined?: boolean;
  children(ink: string): ReactNode;
};

/** One choice of a radio group, filled with the accent while it is chosen. */
export function RadioTile({ chosen, outlined, style, children, ...rest }: Props) {
  const { accent, onAccent, border, well, text, muted } = useTheme().colors;
  const restingInk = outlined ? text : muted;

  return (
    <Touchable
      role="radio"
      aria-checked={chosen}
      style={[
        style,
        outlined && { borderWidth: 1, borderColor: border, backgroundColor: well },
        chosen && { borderColor: accent, backgroundColor: accent },
      ]}
      {...rest}
    >
      {children(chosen ? onAccent : restingInk)}
    </Touchable>
  );
}

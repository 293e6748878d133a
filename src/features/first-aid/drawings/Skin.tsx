import { Path } from 'react-native-svg';

import { pigments } from '@/shared/theme/tokens';

type Props = { surface: string };

/** A cut through skin, below a line that crosses the whole drawing. */
export function Skin({ surface }: Props) {
  const section = `${surface}V124H-4Z`;
  return (
    <>
      <Path d={section} fill={pigments.skin} />
      <Path d={section} fill={pigments.flesh} stroke={pigments.skinShade} strokeDasharray="1 3" transform="translate(0 9)" />
    </>
  );
}

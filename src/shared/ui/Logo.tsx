import Svg, { Path, Rect } from 'react-native-svg';

import { mark } from '@/shared/theme/mark';
import { palettes } from '@/shared/theme/tokens';

type Props = { size: number };

/** The same in both themes, as it is on the home screen. */
export function Logo({ size }: Props) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox={`0 0 ${mark.side} ${mark.side}`}>
      <Rect width={mark.side} height={mark.side} rx={mark.corner} fill={palettes.light.accent} />
      <Path d={mark.shapes.join('')} fill={palettes.light.onAccent} />
    </Svg>
  );
}

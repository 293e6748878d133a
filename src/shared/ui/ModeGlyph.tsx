import Svg, { Path } from 'react-native-svg';

import { MODE_GLYPHS } from '@/shared/theme/modeGlyphs';
import type { Mode } from '@stillgrass/contract/mode';

type Props = { mode: Mode; size: number; color: string };

export function ModeGlyph({ mode, size, color }: Props) {
  const { body, limbs } = MODE_GLYPHS[mode];

  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 24 24">
      <Path d={limbs} fill="none" stroke={color} strokeWidth={1.3} strokeLinecap="round" strokeLinejoin="round" />
      <Path d={body} fill={color} />
    </Svg>
  );
}

import Svg, { Path } from 'react-native-svg';

import type { PinKind } from '@/shared/domain/pin';
import { GLYPH_BOX, GLYPH_STROKE, GLYPHS } from '@/shared/map/glyphs';

type Props = { kind: PinKind; size: number; color: string };

export function KindGlyph({ kind, size, color }: Props) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox={`0 0 ${GLYPH_BOX} ${GLYPH_BOX}`}>
      <Path d={GLYPHS[kind]} fill="none" stroke={color} strokeWidth={GLYPH_STROKE} strokeLinecap="round" strokeLinejoin="round" />
    </Svg>
  );
}

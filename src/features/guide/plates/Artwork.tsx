import { memo, useId, type ReactNode } from 'react';
import { Defs, G, Path, RadialGradient, Stop } from 'react-native-svg';

import { pigments } from '@/shared/theme/tokens';

import type { Part } from './anatomy/figure';

type Props = { parts: Part[]; textured?: boolean };

/** Paints a drawing's parts inside an Svg. */
export const Artwork = memo(function Artwork({ parts, textured = false }: Props) {
  const lightId = useId();

  function paint(part: Part, key: number): ReactNode {
    if (typeof part === 'function') return textured ? part().map(paint) : null;

    if ('placement' in part) {
      const { at, turn = 0, scale = 1 } = part.placement;
      return (
        <G key={key} transform={`translate(${at[0]} ${at[1]}) rotate(${turn}) scale(${scale})`}>
          {part.parts.map(paint)}
        </G>
      );
    }

    return (
      <Path
        key={key}
        d={part.path}
        fill={part.shaded ? `url(#${lightId})` : (part.fill ?? 'none')}
        fillOpacity={part.opacity}
        stroke={part.stroke}
        strokeOpacity={part.opacity}
        strokeWidth={part.width}
      />
    );
  }

  return (
    <>
      <Defs>
        {/* Android ignores a gradient's focal point, so the whole circle lies off centre. */}
        <RadialGradient id={lightId} cx="40%" cy="34%" r="68%">
          <Stop offset={0} stopColor={pigments.chalk} stopOpacity={0.3} />
          <Stop offset={0.45} stopColor={pigments.chalk} stopOpacity={0} />
          <Stop offset={0.5} stopColor={pigments.ink} stopOpacity={0} />
          <Stop offset={1} stopColor={pigments.ink} stopOpacity={0.42} />
        </RadialGradient>
      </Defs>
      <G strokeLinecap="round" strokeLinejoin="round">
        {parts.map(paint)}
      </G>
    </>
  );
});

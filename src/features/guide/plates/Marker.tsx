import { Circle, Text } from 'react-native-svg';

import { useFormat } from '@/shared/i18n/useFormat';
import { fonts, palettes } from '@/shared/theme/tokens';

import type { Vec } from './geometry/vectors';
import { MARKER_RADIUS } from './sheets/sheet';

/** A plate's paper is light in both themes. */
export const MARKER_COLOUR = palettes.light.accent;

type Props = { index: number; at: Vec };

/** The numbered disc that ties a place in the drawing to its line in the legend. */
export function Marker({ index, at: [x, y] }: Props) {
  const format = useFormat();

  return (
    <>
      <Circle cx={x} cy={y} r={MARKER_RADIUS} fill={MARKER_COLOUR} />
      <Text x={x} y={y + 5} textAnchor="middle" fontFamily={fonts.strong} fontSize={14} fill={palettes.light.onAccent}>
        {format.number(index + 1)}
      </Text>
    </>
  );
}

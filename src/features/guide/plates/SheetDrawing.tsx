import { View } from 'react-native';
import Svg, { Path, Text } from 'react-native-svg';

import { fonts, pigments } from '@/shared/theme/tokens';

import { Artwork } from './Artwork';
import { polyline } from './geometry/paths';
import { Marker, MARKER_COLOUR } from './Marker';
import { SHEET_WIDTH, type Sheet } from './sheets/sheet';

type Props = { sheet: Sheet };

export function SheetDrawing({ sheet: { height, parts, textured, callouts, names = [] } }: Props) {
  const leaders = callouts.map(({ at, target }) => (target ? polyline([at, target]) : '')).join('');

  return (
    <View style={{ aspectRatio: SHEET_WIDTH / height }}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${SHEET_WIDTH} ${height}`}>
        <Artwork parts={parts} textured={textured} />
        {/* The pale edge keeps a leader visible where it crosses a dark body. */}
        {leaders !== '' && (
          <>
            <Path d={leaders} stroke={pigments.paper} strokeWidth={2.2} strokeLinecap="round" />
            <Path d={leaders} stroke={MARKER_COLOUR} strokeWidth={1.1} strokeLinecap="round" />
          </>
        )}
        {callouts.map(({ mark, at }, index) => (
          <Marker key={mark} index={index} at={at} />
        ))}
        {names.map(({ name, at: [x, y] }) => (
          <Text key={name} x={x} y={y} textAnchor="middle" fontFamily={fonts.strong} fontSize={13} fill={pigments.ink}>
            {name}
          </Text>
        ))}
      </Svg>
    </View>
  );
}

import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '@/shared/theme/useTheme';

export type CentreMarkShape = 'crosshair' | 'pin';

const CROSSHAIR = 'M-25 0h7M18 0h7M0-25v7M0 18v7';
const PIN = 'M0 0C-9-10-15-17-15-25a15 15 0 0 1 30 0C15-17 9-10 0 0z';
const PIN_EYE = 'M0-25v.1';

/** Points at the middle of its parent, and lets every touch through to the map. */
export function CentreMark({ shape }: { shape: CentreMarkShape }) {
  const { accent, card, text } = useTheme().colors;

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.middle]}>
      <Svg width={88} height={88} viewBox="-44 -44 88 88">
        {shape === 'pin' ? (
          <>
            <Path d={PIN} fill={accent} stroke={card} strokeWidth={2} strokeLinejoin="round" />
            <Path d={PIN_EYE} stroke={card} strokeWidth={11} strokeLinecap="round" />
          </>
        ) : (
          <>
            <Path d={CROSSHAIR} stroke={card} strokeWidth={5} strokeLinecap="round" />
            <Path d={CROSSHAIR} stroke={text} strokeWidth={2} strokeLinecap="round" />
          </>
        )}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ middle: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' } });

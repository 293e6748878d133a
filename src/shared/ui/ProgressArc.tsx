import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { Easing, useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Circle, G } from 'react-native-svg';

import { tint } from '@/shared/theme/tokens';
import { useTheme } from '@/shared/theme/useTheme';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

type Props = {
  /** From 0 to 1. */
  fraction: number;
  size: number;
  thickness: number;
  color: string;
  /** In degrees. 360 is a ring that starts at the top; less is a gauge that is open at the bottom. */
  sweep?: number;
  /** Drawn in the middle. */
  children?: ReactNode;
};

/** It fills along the reading direction. Reanimated skips the motion when the phone asks for less. */
export function ProgressArc({ fraction, size, thickness, color, sweep = 360, children }: Props) {
  const { colors, direction } = useTheme();
  const centre = size / 2;
  const r = centre - thickness / 2;
  const length = (2 * Math.PI * r * sweep) / 360;
  const startAngle = sweep === 360 ? -90 : -90 - sweep / 2;
  const arc = { cx: centre, cy: centre, r, fill: 'none', strokeWidth: thickness, strokeDasharray: [length, 4 * Math.PI * r] };

  const shown = useSharedValue(0);
  useEffect(() => shown.set(withTiming(fraction, { duration: 700, easing: Easing.out(Easing.cubic) })), [shown, fraction]);
  // At zero the round cap would still draw a dot.
  const progress = useAnimatedProps(() => ({ strokeDashoffset: length * (1 - shown.get()), strokeOpacity: shown.get() > 0 ? 1 : 0 }));

  return (
    <View style={{ width: size, height: size, alignItems: 'center', justifyContent: 'center' }}>
      <View aria-hidden style={{ position: 'absolute', transform: [{ scaleX: direction === 'rtl' ? -1 : 1 }] }}>
        <Svg width={size} height={size}>
          <G transform={`rotate(${startAngle} ${centre} ${centre})`}>
            <Circle {...arc} strokeLinecap="round" stroke={tint(colors.muted)} />
            <AnimatedCircle {...arc} strokeLinecap="round" stroke={color} animatedProps={progress} />
          </G>
        </Svg>
      </View>
      {children}
    </View>
  );
}

import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { tint } from '@/shared/theme/tokens';
import { useTheme } from '@/shared/theme/useTheme';
import { Icon } from '@/shared/ui/Icon';
import { ModeGlyph } from '@/shared/ui/ModeGlyph';

const SIZE = 200;
const middle = { alignItems: 'center', justifyContent: 'center' } as const;

/** A home, with the weather and the animals around it. */
export function HomeArea() {
  const { colors } = useTheme();
  const centre = { cx: SIZE / 2, cy: SIZE / 2 };

  return (
    <View aria-hidden style={[middle, { flexGrow: 1 }]}>
      <View style={[middle, { width: SIZE, height: SIZE }]}>
        <Svg width={SIZE} height={SIZE} style={{ position: 'absolute' }}>
          <Circle {...centre} r={98} fill={tint(colors.accent)} stroke={colors.accent} strokeDasharray="3 6" strokeLinecap="round" />
          <Circle {...centre} r={54} fill={tint(colors.accent)} />
          <Circle {...centre} r={32} fill={colors.accent} />
        </Svg>
        <Icon name="home" size={30} color={colors.onAccent} />
        <View style={{ position: 'absolute', top: 10 }}>
          <Icon name="partly-sunny" size={30} color={colors.accent} />
        </View>
        <View style={{ position: 'absolute', bottom: 46, start: 18 }}>
          <ModeGlyph mode="mosquito" size={32} color={colors.accent} />
        </View>
        <View style={{ position: 'absolute', bottom: 46, end: 18 }}>
          <ModeGlyph mode="tick" size={32} color={colors.accent} />
        </View>
      </View>
    </View>
  );
}

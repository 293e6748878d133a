import { useTranslation } from 'react-i18next';
import Svg, { Path } from 'react-native-svg';
import { useStore, type StoreApi } from 'zustand';

import { MAX_HZ, MIN_HZ } from '@/shared/domain/sound/tone';
import { barOf, type ToneReading } from '@/shared/domain/sound/toneMeter';
import { radius, space } from '@/shared/theme/tokens';
import { useTheme } from '@/shared/theme/useTheme';
import { Row, Stack } from '@/shared/ui/Stack';
import { Text } from '@/shared/ui/Text';

import { useHertz } from '../useHertz';

type Props = { readings: StoreApi<ToneReading> };

const HEIGHT = 112;
const RESTING_HEIGHT = 3;
const SLOT = 10;
const BAR_WIDTH = 7;

export function BarSpectrum({ readings }: Props) {
  const { t } = useTranslation();
  const { colors, direction } = useTheme();
  const [from, to] = [MIN_HZ, MAX_HZ].map(useHertz());
  // The bars run the same way as the two labels under them.
  const transform = [{ scaleX: direction === 'rtl' ? -1 : 1 }];

  return (
    <Stack gap="xs" accessible role="img" aria-label={t('listen.spectrum', { from, to })}>
      <Stack style={{ padding: space.md, borderRadius: radius.md, backgroundColor: colors.well, transform }}>
        <Bars readings={readings} />
      </Stack>
      <Row justify="space-between">
        {[from, to].map((label) => (
          <Text key={label} variant="caption" muted>
            {label}
          </Text>
        ))}
      </Row>
    </Stack>
  );
}

/** Two paths draw every bar, so that a reading changes two native props and no layout. */
function Bars({ readings }: Props) {
  const { colors } = useTheme();
  const { peakHz, bars } = useStore(readings);
  const outlines = bars.map(
    (bar, index) => `M${index * SLOT} ${HEIGHT}v-${Math.max(RESTING_HEIGHT, Math.round(bar * HEIGHT))}h${BAR_WIDTH}V${HEIGHT}z`,
  );

  return (
    <Svg width="100%" height={HEIGHT} viewBox={`0 0 ${(bars.length - 1) * SLOT + BAR_WIDTH} ${HEIGHT}`} preserveAspectRatio="none">
      <Path d={outlines.join('')} fill={colors.outline} fillOpacity={0.55} />
      {peakHz !== null && <Path d={outlines[barOf(peakHz)]} fill={colors.accent} />}
    </Svg>
  );
}

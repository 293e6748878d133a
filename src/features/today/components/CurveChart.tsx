import { useId, useState } from 'react';
import { useTranslation } from 'react-i18next';
import Svg, { Circle, Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import type { ScoredSpan } from '@/shared/domain/risk/curve';
import { LEVEL_FLOORS, levelOf, SCORE_MAX } from '@/shared/domain/risk/result';
import { useFormat } from '@/shared/i18n/useFormat';
import { tint } from '@/shared/theme/tokens';
import { useLargeText, useTheme } from '@/shared/theme/useTheme';
import { Row, Stack } from '@/shared/ui/Stack';
import { Text } from '@/shared/ui/Text';

import { PLOT_INSET, plotCurve, timeColumns } from '../curveGeometry';

type Props = { hours: ScoredSpan[]; marked: ScoredSpan[]; timeZone: string };

const HEIGHT = 148;
const FLOORS = Object.values(LEVEL_FLOORS);
const HALF_A_LEVEL = LEVEL_FLOORS.moderate / 2;

/** The line takes the colour of the level that it passes through. */
export function CurveChart({ hours, marked, timeZone }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const { colors, direction } = useTheme();
  const id = useId();
  const [width, setWidth] = useState(0);

  const { xOf, yOf, linePath, areaPath } = plotCurve(hours, { width, height: HEIGHT, isMirrored: direction === 'rtl' });
  const columns = timeColumns(hours, useLargeText() ? 12 : 6);
  const [bottom, top] = [yOf({ score: 0 }), yOf({ score: SCORE_MAX })];
  const grid = [
    ...[...FLOORS, SCORE_MAX].map((score) => `M${PLOT_INSET},${yOf({ score })}H${width - PLOT_INSET}`),
    ...columns.map((column) => `M${xOf(column)},${top}V${bottom}`),
  ];
  const colourOf = (score: number) => colors.tone[levelOf(score)].fill;
  const gradient = (name: string, opacityAt: (height: number) => number) => (
    <LinearGradient id={`${id}${name}`} gradientUnits="userSpaceOnUse" x1={0} x2={0} y1={bottom} y2={top}>
      {FLOORS.map((floor) => {
        const offset = (floor + HALF_A_LEVEL) / SCORE_MAX;
        return <Stop key={floor} offset={offset} stopColor={colourOf(floor)} stopOpacity={opacityAt(offset)} />;
      })}
    </LinearGradient>
  );
  const scores = hours.map(({ score }) => score);
  const sentence = t('today.curve.sentence', { lowest: Math.min(...scores), highest: Math.max(...scores) });

  return (
    <Row accessible role="img" aria-label={sentence} align="flex-start" gap="none" style={{ marginStart: -PLOT_INSET }}>
      <Stack fill gap="none" onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
        <Svg width={width} height={HEIGHT}>
          <Defs>
            {gradient('line', () => 1)}
            {gradient('area', (height) => 0.35 * height)}
          </Defs>
          <Path d={grid.join('')} stroke={tint(colors.muted)} />
          <Path d={areaPath} fill={`url(#${id}area)`} />
          <Path d={linePath} fill="none" stroke={`url(#${id}line)`} strokeWidth={3} strokeLinecap="round" strokeLinejoin="round" />
          {marked.map((hour) => (
            <Circle key={hour.score} cx={xOf(hour)} cy={yOf(hour)} r={6} fill={colourOf(hour.score)} stroke={colors.card} strokeWidth={2} />
          ))}
        </Svg>
        <Row gap="none" align="flex-start" style={{ paddingHorizontal: PLOT_INSET }}>
          {columns.map(({ from, share, isLabelled }) => (
            <Text key={from.getTime()} variant="caption" muted style={{ flex: share }}>
              {isLabelled && format.axisHour(from, timeZone)}
            </Text>
          ))}
        </Row>
      </Stack>
      <Stack justify="space-between" gap="none" style={{ minHeight: HEIGHT }}>
        {[SCORE_MAX, LEVEL_FLOORS.high, 0].map((score) => (
          <Text key={score} variant="caption" muted>
            {format.number(score)}
          </Text>
        ))}
      </Stack>
    </Row>
  );
}

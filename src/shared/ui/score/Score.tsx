import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { SCORE_MAX, type Level, type Moment, type RiskResult } from '@/shared/domain/risk/result';
import { useFormat } from '@/shared/i18n/useFormat';
import { useRiskWords } from '@/shared/i18n/useRiskWords';
import { radius, tint } from '@/shared/theme/tokens';
import { useLargeText, useTheme } from '@/shared/theme/useTheme';
import { Badge } from '@/shared/ui/Badge';
import { Icon, type IconName } from '@/shared/ui/Icon';
import { ModeGlyph } from '@/shared/ui/ModeGlyph';
import { ProgressArc } from '@/shared/ui/ProgressArc';
import { Row, Stack } from '@/shared/ui/Stack';
import { Text } from '@/shared/ui/Text';

/** Low has no check mark, since no estimate is an all-clear. */
const LEVEL_ICONS: Record<Level, IconName> = {
  low: 'arrow-down-circle',
  moderate: 'remove-circle',
  high: 'alert-circle',
  very_high: 'warning',
};

const GAUGE = { size: 216, shortPhoneSize: 176, shortPhoneHeight: 640, sweep: 240 };

type Props = { result: RiskResult; moment: Moment; shape: keyof typeof SHAPES };
type ShapeProps = Omit<Props, 'shape'> & { figure: string; estimated: ReactNode };

export function LevelBadge({ level, large }: { level: Level; large?: boolean }) {
  const { t } = useTranslation();
  return <Badge large={large} tone={level} icon={LEVEL_ICONS[level]} label={t(`risk.level.${level}`)} />;
}

function LevelWord({ level }: { level: Level }) {
  const { t } = useTranslation();
  const { ink } = useTheme().colors.tone[level];
  return (
    <Row style={{ gap: 2 }}>
      <Icon name={LEVEL_ICONS[level]} size={13} color={ink} />
      <Text variant="captionStrong" color={ink}>
        {t(`risk.level.${level}`)}
      </Text>
    </Row>
  );
}

function Gauge({ result: { mode, score, level }, moment, figure, estimated }: ShapeProps) {
  const { t } = useTranslation();
  const { fill, ink } = useTheme().colors.tone[level];
  const largeText = useLargeText();
  const size = useWindowDimensions().height < GAUGE.shortPhoneHeight && !largeText ? GAUGE.shortPhoneSize : GAUGE.size;

  return (
    <Stack align="center" gap="none">
      <ProgressArc fraction={score / SCORE_MAX} size={size} thickness={size / 12} sweep={GAUGE.sweep} color={fill}>
        <ModeGlyph mode={mode} size={size / 7} color={ink} />
        <Text variant="gauge">{figure}</Text>
        <Text muted>{t(`risk.moment.${moment}`)}</Text>
      </ProgressArc>
      <Row wrap justify="center" style={{ marginTop: -size / 10 }}>
        <LevelBadge large level={level} />
        {estimated}
      </Row>
    </Stack>
  );
}

function Cell({ result: { score, level }, figure, estimated }: ShapeProps) {
  const { colors } = useTheme();
  const bar = { height: 5, borderRadius: radius.round };
  return (
    <Stack align="center" gap="xs">
      <Text variant="title">{figure}</Text>
      <Row style={[bar, { alignSelf: 'stretch', backgroundColor: tint(colors.muted) }]}>
        {/* Out of the flow, or Yoga takes the share from the whole strip and makes the cell that wide. */}
        <Stack style={[bar, { position: 'absolute', start: 0, width: `${score}%`, backgroundColor: colors.tone[level].fill }]} />
      </Row>
      <Stack align="center" gap="none">
        <LevelWord level={level} />
        {estimated}
      </Stack>
    </Stack>
  );
}

function Line({ result: { level }, figure, estimated }: ShapeProps) {
  return (
    <Row>
      <Text variant="figure" style={{ flexShrink: 0 }}>
        {figure}
      </Text>
      <Stack gap="none" style={{ flexShrink: 1 }}>
        <LevelWord level={level} />
        {estimated}
      </Stack>
    </Row>
  );
}

const SHAPES = { gauge: Gauge, cell: Cell, line: Line };

/** Draws every score in the app, always with its level and "Estimated". A screen reader hears it as one sentence. */
export function Score({ result, moment, shape }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const words = useRiskWords();
  const Shape = SHAPES[shape];
  const estimated =
    shape === 'gauge' ? (
      <Badge large icon="analytics" label={t('common.estimated')} />
    ) : (
      <Text variant="caption" muted>
        {t('common.estimated')}
      </Text>
    );

  // The small shapes are read as part of the card or button around them.
  return (
    <Stack accessible={shape === 'gauge'} role="img" aria-label={words.score(result, moment)}>
      <Shape result={result} moment={moment} figure={format.number(result.score)} estimated={estimated} />
    </Stack>
  );
}

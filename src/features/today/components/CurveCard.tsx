import { useTranslation } from 'react-i18next';

import { findStretches, type ScoredSpan } from '@/shared/domain/risk/curve';
import type { Outlook } from '@/shared/domain/risk/outlook';
import { levelOf } from '@/shared/domain/risk/result';
import { useRiskWords } from '@/shared/i18n/useRiskWords';
import { radius, space } from '@/shared/theme/tokens';
import { useTheme } from '@/shared/theme/useTheme';
import { Card } from '@/shared/ui/Card';
import { LevelBadge } from '@/shared/ui/score/Score';
import { Row, Stack } from '@/shared/ui/Stack';
import { Text } from '@/shared/ui/Text';

import { CurveChart } from './CurveChart';

type Props = { title: string; outlook: Outlook; footnote?: string };

function StretchTile({ label, stretch, timeZone }: { label: string; stretch: ScoredSpan; timeZone: string }) {
  const words = useRiskWords();
  const { colors } = useTheme();
  return (
    <Stack
      accessible
      gap="xs"
      style={{ flexGrow: 1, flexShrink: 1, padding: space.md, borderRadius: radius.md, backgroundColor: colors.well }}
    >
      <Text variant="caption" muted>
        {label}
      </Text>
      <Text variant="bodyStrong">{words.span(stretch, timeZone)}</Text>
      <LevelBadge level={levelOf(stretch.score)} />
    </Stack>
  );
}

export function CurveCard({ title, footnote, outlook: { curve, timeZone } }: Props) {
  const { t } = useTranslation();
  if (curve.length < 2) return null;

  const stretches = findStretches(curve);
  const extremeOf = (stretch: ScoredSpan) => curve.find(({ from, score }) => from >= stretch.from && score === stretch.score) ?? stretch;

  return (
    <Card title={title} aside={t('common.estimated')}>
      <CurveChart hours={curve} marked={stretches ? [stretches.worst, stretches.calmest].map(extremeOf) : []} timeZone={timeZone} />
      {stretches ? (
        <Row wrap align="stretch">
          <StretchTile label={t('today.curve.worst')} stretch={stretches.worst} timeZone={timeZone} />
          <StretchTile label={t('today.curve.calmest')} stretch={stretches.calmest} timeZone={timeZone} />
        </Row>
      ) : (
        <Text muted>{t('today.curve.steady')}</Text>
      )}
      {footnote !== undefined && (
        <Text variant="caption" muted>
          {footnote}
        </Text>
      )}
    </Card>
  );
}

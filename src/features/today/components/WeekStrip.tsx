import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { weekdayOf, type CalendarDate } from '@/shared/domain/calendar';
import { placeDateAt } from '@/shared/domain/placeClock';
import type { ScoredSpan } from '@/shared/domain/risk/curve';
import type { RiskInput } from '@/shared/domain/risk/estimate';
import { weekOutlook, type Outlook } from '@/shared/domain/risk/outlook';
import { levelOf } from '@/shared/domain/risk/result';
import { useFormat } from '@/shared/i18n/useFormat';
import { useRiskWords } from '@/shared/i18n/useRiskWords';
import { radius, space, tint } from '@/shared/theme/tokens';
import { useTheme } from '@/shared/theme/useTheme';
import { Icon } from '@/shared/ui/Icon';
import { Score } from '@/shared/ui/score/Score';
import { Row, Stack } from '@/shared/ui/Stack';
import { Strip } from '@/shared/ui/Strip';
import { Text } from '@/shared/ui/Text';
import { Touchable } from '@/shared/ui/Touchable';

type Props = { input: RiskInput; placeId: string };
type CellProps = { day: Outlook; today: CalendarDate; placeId: string };

const cell = { flexGrow: 1, justifyContent: 'space-between', borderWidth: 1, borderRadius: radius.md } as const;

const NARROWEST_CELL = 84;
const PEEKING_SHARE = 0.3;

/** A width at which the screen's edge cuts through a cell, which shows that the strip goes on. */
function cellWidthFor(screenWidth: number): number {
  const room = screenWidth - space.lg;
  const wholeCells = Math.floor(room / (NARROWEST_CELL + space.sm) - PEEKING_SHARE);
  return room / (wholeCells + PEEKING_SHARE) - space.sm;
}

function PeakFoot({ peak, timeZone }: { peak: ScoredSpan; timeZone: string }) {
  const { t } = useTranslation();
  const format = useFormat();
  const words = useRiskWords();
  const level = levelOf(peak.score);
  const { fill, ink } = useTheme().colors.tone[level];
  return (
    <Stack
      role="img"
      aria-label={words.peak(peak, timeZone)}
      align="center"
      gap="none"
      style={{ padding: space.xs, backgroundColor: tint(fill) }}
    >
      <Row gap="none">
        <Icon name="arrow-up" size={13} color={ink} />
        <Text variant="captionStrong" color={ink}>
          {t(`risk.level.${level}`)}
        </Text>
      </Row>
      <Text variant="caption" color={ink}>
        {format.time(peak.from, timeZone)}
      </Text>
    </Stack>
  );
}

function DayCell({ day, today, placeId }: CellProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const format = useFormat();
  const minWidth = cellWidthFor(useSafeAreaFrame().width);
  const { date, peak, timeZone } = day;

  return (
    <Touchable
      onPress={() => router.navigate({ pathname: `/day/${date}`, params: { placeId } })}
      style={[cell, { minWidth, borderColor: colors.border, backgroundColor: colors.card }]}
    >
      <Stack gap="none" style={{ padding: space.sm }}>
        <Text variant="captionStrong" center>
          {date === today ? t('common.today') : format.weekday(weekdayOf(date), 'short')}
        </Text>
        <Score shape="cell" moment="midday" result={day} />
      </Stack>
      {peak && <PeakFoot peak={peak} timeZone={timeZone} />}
    </Touchable>
  );
}

export const WeekStrip = memo(function WeekStrip({ input, placeId }: Props) {
  const { t } = useTranslation();
  const week = weekOutlook(input);
  const today = placeDateAt(input.weather.timeZone, input.at);
  if (week.length === 0) return null;

  return (
    <Stack gap="sm">
      <Row wrap justify="space-between">
        <Text role="heading" aria-level={2} variant="subheading">
          {t('today.week.title')}
        </Text>
        <Text variant="caption" muted>
          {t('risk.moment.midday')}
        </Text>
      </Row>
      <Strip role="group" aria-label={t('today.week.title')}>
        {week.map((day) => (
          <DayCell key={day.date} day={day} today={today} placeId={placeId} />
        ))}
      </Strip>
    </Stack>
  );
});

import { useTranslation } from 'react-i18next';

import type { CalendarDate } from '@/shared/domain/calendar';
import { bestOutingDay } from '@/shared/domain/risk/outingPlan';
import { useFormat } from '@/shared/i18n/useFormat';
import { useRiskWords } from '@/shared/i18n/useRiskWords';
import { useTheme } from '@/shared/theme/useTheme';
import { Card } from '@/shared/ui/Card';
import { ModeGlyph } from '@/shared/ui/ModeGlyph';
import { LinkRow } from '@/shared/ui/rows/LinkRow';
import { RowText } from '@/shared/ui/rows/RowText';
import { Score } from '@/shared/ui/score/Score';
import { ScoreNotes } from '@/shared/ui/score/ScoreNotes';
import { LastUpdatedBanner, MissingScore } from '@/shared/ui/score/ScoreStatus';
import { Row } from '@/shared/ui/Stack';
import { Text } from '@/shared/ui/Text';

import type { OutingWeek } from '../useOutingWeek';

type Props = { week: OutingWeek; date: CalendarDate; onChooseDate?(date: CalendarDate): void };

export function OutingEstimate({ week: { days, status }, date, onChooseDate }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const format = useFormat();
  const words = useRiskWords();
  const day = days.find((each) => each.date === date);
  if (!day) return <MissingScore status={status} />;

  const { tick, mosquito, calmestHours } = day;
  const hours = typeof calmestHours === 'string' ? t(`places.outing.hours.${calmestHours}`) : words.span(calmestHours, tick.timeZone);
  const bestDate = bestOutingDay(days, day).date;
  const best = { icon: 'calendar-outline', label: format.date(bestDate, 'long'), help: t('places.outing.bestDay') } as const;

  return (
    <>
      <LastUpdatedBanner status={status} />
      {[tick, mosquito].map((outlook) => (
        <Card key={outlook.mode} title={t(`risk.title.${outlook.mode}`)} aside={t('risk.moment.midday')}>
          <Row accessible justify="space-between">
            <Score shape="line" moment="midday" result={outlook} />
            <ModeGlyph mode={outlook.mode} size={36} color={colors.tone[outlook.level].ink} />
          </Row>
          <ScoreNotes outlook={outlook} />
        </Card>
      ))}
      <Card>
        <Row accessible gap="md">
          <RowText icon="time-outline" label={hours} help={t('places.outing.calmest')} />
        </Row>
        {onChooseDate && bestDate !== date ? (
          <LinkRow {...best} onPress={() => onChooseDate(bestDate)} />
        ) : (
          <Row accessible gap="md">
            <RowText {...best} />
          </Row>
        )}
        <Text variant="caption" muted>
          {t('places.outing.basis')}
        </Text>
      </Card>
    </>
  );
}

import { useTranslation } from 'react-i18next';

import { lastWatchDay, type TickBite } from '@/shared/domain/bite';
import { canRecordOn, DAY_STATUSES, dayStatusOf } from '@/shared/domain/biteSymptoms';
import type { CalendarDate } from '@/shared/domain/calendar';
import { useFormat } from '@/shared/i18n/useFormat';
import { Badge } from '@/shared/ui/Badge';
import { DAY_STATUS_LOOKS } from '@/shared/ui/bites/biteLooks';
import { Card } from '@/shared/ui/Card';
import { DayGrid, type DayLook } from '@/shared/ui/choices/DayGrid';
import { Row } from '@/shared/ui/Stack';
import { Text } from '@/shared/ui/Text';

import { datesLabel } from '../dayLabels';

type Props = { bite: TickBite; date: CalendarDate; today: CalendarDate; onChooseDate(date: CalendarDate): void };

export function WatchCalendar({ bite, date, today, onChooseDate }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const range = { from: bite.bittenAt, to: lastWatchDay(bite) };

  function lookOf(day: CalendarDate): DayLook {
    const name = format.date(day, 'long');
    if (!canRecordOn(bite, day, today)) return { label: name, disabled: true };
    const status = dayStatusOf(bite, day);
    return { label: t('bites.watch.dayLabel', { date: name, status: t(`bites.dayStatus.${status}`) }), ...DAY_STATUS_LOOKS[status] };
  }

  return (
    <Card title={t('bites.watch.title')} aside={datesLabel(format, range.from, range.to)}>
      <DayGrid label={t('bites.watch.title')} range={range} value={date} onChange={onChooseDate} lookOf={lookOf} />
      <Row aria-hidden wrap gap="xs">
        {DAY_STATUSES.map((status) => (
          <Badge key={status} label={t(`bites.dayStatus.${status}`)} {...DAY_STATUS_LOOKS[status]} />
        ))}
      </Row>
      <Text variant="caption" muted>
        {t('bites.watch.help')}
      </Text>
    </Card>
  );
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { addDays, type CalendarDate } from '@/shared/domain/calendar';
import { monthOf } from '@/shared/domain/calendarGrid';
import { useFormat } from '@/shared/i18n/useFormat';
import { space } from '@/shared/theme/tokens';
import { IconButton } from '@/shared/ui/IconButton';
import { Row, Stack } from '@/shared/ui/Stack';
import { Text } from '@/shared/ui/Text';

import { DayGrid } from './DayGrid';

type Props = { value: CalendarDate; onChange(date: CalendarDate): void; min?: CalendarDate; max?: CalendarDate };

/** A month calendar. The system's own picker would follow the phone's language, not the app's. */
export function DayPicker({ value, onChange, min, max }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const [month, setMonth] = useState(() => monthOf(value));
  const title = format.date(month.from, 'month');
  const isOutside = (date: CalendarDate) => date < (min ?? date) || date > (max ?? date);
  const turnTo = (date: CalendarDate) => ({ disabled: isOutside(date), onPress: () => setMonth(monthOf(date)) });

  return (
    <Stack gap="xs">
      <Row justify="space-between" gap="none" style={{ marginHorizontal: -space.md }}>
        <IconButton icon="chevron-back" label={t('bites.calendar.previous')} {...turnTo(addDays(month.from, -1))} />
        <Text variant="subheading" center aria-live="polite">
          {title}
        </Text>
        <IconButton icon="chevron-forward" label={t('bites.calendar.next')} {...turnTo(addDays(month.to, 1))} />
      </Row>
      <DayGrid
        label={title}
        range={month}
        value={value}
        onChange={onChange}
        lookOf={(date) => ({ label: format.date(date, 'long'), disabled: isOutside(date) })}
      />
    </Stack>
  );
}

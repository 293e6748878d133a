import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { addDays, type CalendarDate } from '@/shared/domain/calendar';
import { useFormat } from '@/shared/i18n/useFormat';
import { DayPicker } from '@/shared/ui/choices/DayPicker';
import { Segmented } from '@/shared/ui/choices/Segmented';
import { Row, Stack } from '@/shared/ui/Stack';
import { Text } from '@/shared/ui/Text';

const OTHER_DAY = 'other';

type Props = { value: CalendarDate; today: CalendarDate; latest: CalendarDate; onChange(date: CalendarDate): void };

export function DateField({ value, today, latest, onChange }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const [wantsCalendar, setWantsCalendar] = useState(false);
  const yesterday = addDays(today, -1);
  const showsCalendar = wantsCalendar || (value !== today && value !== yesterday);

  function choose(choice: string) {
    setWantsCalendar(choice === OTHER_DAY);
    if (choice !== OTHER_DAY) onChange(choice);
  }

  return (
    <Stack gap="xs">
      <Row wrap justify="space-between">
        <Text variant="bodyStrong">{t('bites.field.date')}</Text>
        <Text variant="caption" muted>
          {format.date(value, 'full')}
        </Text>
      </Row>
      <Segmented
        label={t('bites.field.date')}
        options={[
          { value: today, label: t('common.today') },
          { value: yesterday, label: t('bites.form.yesterday') },
          { value: OTHER_DAY, label: t('bites.form.otherDay') },
        ]}
        value={showsCalendar ? OTHER_DAY : value}
        onChange={choose}
      />
      {showsCalendar && <DayPicker value={value} max={latest} onChange={onChange} />}
    </Stack>
  );
}

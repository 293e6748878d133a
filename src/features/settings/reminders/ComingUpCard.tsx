import { useTranslation } from 'react-i18next';

import { phoneDateAt } from '@/shared/domain/calendar';
import { SYMPTOM_HOUR } from '@/shared/domain/reminders/occasions';
import type { Reminder } from '@/shared/domain/reminders/reminder';
import { useFormat } from '@/shared/i18n/useFormat';
import { Card } from '@/shared/ui/Card';
import { messageOf, REMINDER_ICONS } from '@/shared/ui/reminders/reminderLooks';
import { RowText } from '@/shared/ui/rows/RowText';
import { Row } from '@/shared/ui/Stack';
import { Text } from '@/shared/ui/Text';

type Props = { upcoming: Reminder[] };

const MOST_SHOWN = 8;

export function ComingUpCard({ upcoming }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  // A month of daily reminders would bury the rest, so the first stands for them all.
  const laterDaily = upcoming.filter(({ type }) => type === 'symptom').slice(1);
  const rows = upcoming.filter((reminder) => !laterDaily.includes(reminder));

  function whenOf({ type, fireAt }: Reminder) {
    const last = type === 'symptom' && laterDaily.at(-1);
    const until = last ? [t('reminders.coming.until', { date: format.date(phoneDateAt(last.fireAt), 'short') })] : [];
    return [format.dateTime(fireAt), ...until].join(' · ');
  }

  return (
    <Card title={t('reminders.coming.title')}>
      {rows.length === 0 && <Text muted>{t('reminders.coming.none')}</Text>}
      {rows.slice(0, MOST_SHOWN).map((reminder) => (
        <Row key={reminder.id} accessible gap="md">
          <RowText icon={REMINDER_ICONS[reminder.type]} label={messageOf(reminder, t).title} help={whenOf(reminder)} />
        </Row>
      ))}
      {rows.length > MOST_SHOWN && <Text muted>{t('reminders.coming.more', { count: rows.length - MOST_SHOWN })}</Text>}
      <Text variant="caption" muted>
        {t('reminders.settings.others', { time: format.hour(SYMPTOM_HOUR) })}
      </Text>
    </Card>
  );
}

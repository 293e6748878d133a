import { useTranslation } from 'react-i18next';

import { useFormat } from '@/shared/i18n/useFormat';
import type { Settings } from '@/shared/state/settings';
import { Card } from '@/shared/ui/Card';
import { ChoiceRow } from '@/shared/ui/choices/ChoiceRow';
import { REMINDER_ICONS } from '@/shared/ui/reminders/reminderLooks';
import { ToggleRow } from '@/shared/ui/rows/ToggleRow';

type Props = { settings: Settings; onChange(patch: Partial<Settings>): void };

export function WeeklyCard({ settings, onChange }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const weekdays = Array.from({ length: 7 }, (_, index) => (format.firstWeekday + index) % 7);

  return (
    <Card>
      <ToggleRow
        icon={REMINDER_ICONS.weekly}
        label={t('reminders.message.weekly.title')}
        help={t('reminders.settings.weeklyHelp')}
        value={settings.weeklyEnabled}
        onChange={(weeklyEnabled) => onChange({ weeklyEnabled })}
      />
      {settings.weeklyEnabled && (
        <>
          <ChoiceRow
            icon="today-outline"
            label={t('reminders.settings.day')}
            options={weekdays.map((value) => ({ value, label: format.weekday(value) }))}
            value={settings.weeklyReminderDay}
            onChange={(weeklyReminderDay) => onChange({ weeklyReminderDay })}
          />
          <ChoiceRow
            icon="time-outline"
            label={t('reminders.settings.time')}
            options={Array.from({ length: 24 }, (_, value) => ({ value, label: format.hour(value) }))}
            value={settings.weeklyReminderHour}
            onChange={(weeklyReminderHour) => onChange({ weeklyReminderHour })}
          />
        </>
      )}
    </Card>
  );
}

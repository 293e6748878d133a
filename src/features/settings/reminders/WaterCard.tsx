import { useTranslation } from 'react-i18next';

import { MORNING_HOUR, WET_DAY_MM } from '@/shared/domain/reminders/occasions';
import type { ReminderType } from '@/shared/domain/reminders/reminder';
import { useFormat } from '@/shared/i18n/useFormat';
import type { Settings } from '@/shared/state/settings';
import { Card } from '@/shared/ui/Card';
import { REMINDER_ICONS } from '@/shared/ui/reminders/reminderLooks';
import { ToggleRow } from '@/shared/ui/rows/ToggleRow';

type Props = { settings: Settings; onChange(type: ReminderType, patch: Partial<Settings>): void };

export function WaterCard({ settings, onChange }: Props) {
  const { t } = useTranslation();
  const format = useFormat();

  return (
    <Card>
      <ToggleRow
        icon={REMINDER_ICONS.after_rain}
        label={t('reminders.message.after_rain.title')}
        help={t('reminders.settings.afterRainHelp', { time: format.hour(MORNING_HOUR), rain: format.rain(WET_DAY_MM) })}
        value={settings.afterRainEnabled}
        onChange={(afterRainEnabled) => onChange('after_rain', { afterRainEnabled })}
      />
      <ToggleRow
        icon={REMINDER_ICONS.larva}
        label={t('reminders.settings.larva')}
        help={t('reminders.settings.larvaHelp')}
        value={settings.larvaEnabled}
        onChange={(larvaEnabled) => onChange('larva', { larvaEnabled })}
      />
    </Card>
  );
}

import type { TFunction } from 'i18next';

import type { Reminder, ReminderType } from '@/shared/domain/reminders/reminder';
import type { IconName } from '@/shared/ui/Icon';

export const REMINDER_ICONS: Record<ReminderType, IconName> = {
  symptom: 'thermometer-outline',
  body_check: 'body-outline',
  larva: 'water-outline',
  after_rain: 'rainy-outline',
  weekly: 'calendar-outline',
};

/** These words also show on a locked phone, so they take nothing from a record: no name, place, note or symptom. */
export function messageOf({ type, refIds }: Reminder, t: TFunction) {
  return {
    title: t(`reminders.message.${type}.title`),
    body: type === 'larva' ? t('reminders.message.larva.body', { count: refIds.length }) : t(`reminders.message.${type}.body`),
  };
}

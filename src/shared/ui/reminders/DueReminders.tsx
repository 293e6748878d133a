import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { subjectOf } from '@/shared/domain/reminders/reminder';
import { useDueReminders, useSettleReminders } from '@/shared/queries/reminders';
import { Stack } from '@/shared/ui/Stack';
import { useAction } from '@/shared/ui/useAction';

import { NotificationOffer } from './NotificationOffer';
import { ReminderBanner } from './ReminderBanner';
import { messageOf, REMINDER_ICONS } from './reminderLooks';
import { useOpenReminder } from './useOpenReminder';

/** A banner for each reminder that is due. With none, the room goes to the offer of notifications. */
export const DueReminders = memo(function DueReminders() {
  const { t } = useTranslation();
  const due = useDueReminders();
  const open = useOpenReminder();
  const dismiss = useAction(useSettleReminders());
  if (due.length === 0) return <NotificationOffer />;

  return (
    <Stack role="region" aria-label={t('reminders.title')} gap="sm">
      {due.map((reminder) => (
        <ReminderBanner
          key={reminder.type}
          tone="info"
          icon={REMINDER_ICONS[reminder.type]}
          {...messageOf(reminder, t)}
          onPress={() => open(subjectOf(reminder))}
          onDismiss={() => dismiss.run(reminder.type)}
        />
      ))}
    </Stack>
  );
});

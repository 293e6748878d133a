import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useAskForNotifications, useNotificationPermission } from '@/shared/queries/notificationPermission';
import { useReminderPrompt, useRemindersWanted } from '@/shared/state/reminderPrompt';
import { ConfirmDialog } from '@/shared/ui/dialogs/ConfirmDialog';

/** Gives the reason before the system's own question, which an iPhone shows only once. */
export function ReminderQuestion() {
  const { t } = useTranslation();
  const wanted = useRemindersWanted();
  const answered = useReminderPrompt((prompt) => prompt.questionAnswered);
  const permission = useNotificationPermission().data;
  const ask = useAskForNotifications();
  // A wish from before "Delete all my data" must not greet the next first launch.
  useEffect(() => () => useRemindersWanted.setState(false), []);

  return (
    <ConfirmDialog
      visible={wanted && !answered && permission === 'askable'}
      title={t('reminders.permission.title')}
      body={t('reminders.permission.reason')}
      confirmLabel={t('reminders.permission.allow')}
      cancelLabel={t('reminders.permission.later')}
      onConfirm={ask}
      onCancel={() => useReminderPrompt.setState({ questionAnswered: true })}
    />
  );
}

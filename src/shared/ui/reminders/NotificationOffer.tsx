import { useTranslation } from 'react-i18next';

import { useAskForNotifications, useNotificationPermission } from '@/shared/queries/notificationPermission';
import { useReminderPrompt } from '@/shared/state/reminderPrompt';

import { ReminderBanner } from './ReminderBanner';

/** Weekly and after-rain reminders are on from the start, so no save ever raises the question for them. */
export function NotificationOffer() {
  const { t } = useTranslation();
  const permission = useNotificationPermission().data;
  const answered = useReminderPrompt((prompt) => prompt.offerAnswered);
  const ask = useAskForNotifications();
  if (permission !== 'askable' || answered) return null;

  return (
    <ReminderBanner
      tone="neutral"
      icon="notifications-outline"
      title={t('reminders.permission.allow')}
      body={t('reminders.permission.reason')}
      onPress={ask}
      onDismiss={() => useReminderPrompt.setState({ offerAnswered: true })}
    />
  );
}

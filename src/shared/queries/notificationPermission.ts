import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/shared/services/services';
import { useReminderPrompt } from '@/shared/state/reminderPrompt';

const queryKey = ['notificationPermission'];

/** Read again at each return to the app, which may be from the phone's settings. */
export function useNotificationPermission() {
  const { notifier } = useServices();
  return useQuery({ queryKey, queryFn: () => notifier.getPermission(), staleTime: Infinity, refetchOnWindowFocus: 'always' });
}

/** Shows the system's question. Whatever the answer, the app does not raise it again by itself. */
export function useAskForNotifications(): () => Promise<void> {
  const { t } = useTranslation();
  const { notifier } = useServices();
  const queryClient = useQueryClient();

  return async () => {
    await useReminderPrompt.setState({ questionAnswered: true, offerAnswered: true });
    await notifier.requestPermission(t('reminders.title')).catch(console.warn);
    await queryClient.invalidateQueries({ queryKey });
  };
}

import type { ReminderSubject } from '@/shared/domain/reminders/reminder';
import type { LocalNotification, NotificationPermission } from '@/shared/services/notifier';

type Options = { permission?: NotificationPermission; answer?: NotificationPermission };

/** `answer` is what the user says to the system's question. */
export function createFakeNotifier({ permission = 'granted', answer = 'granted' }: Options = {}) {
  let tapListener: ((subject: ReminderSubject) => void) | null = null;
  const launchTaps: ReminderSubject[] = [];

  const notifier = {
    permission,
    timesAsked: 0,
    scheduled: [] as LocalNotification[],

    /** Before the app listens, it is the tap that starts the app. */
    tap(subject: ReminderSubject) {
      if (tapListener) tapListener(subject);
      else launchTaps.push(subject);
    },

    getPermission: async () => notifier.permission,

    async requestPermission() {
      notifier.timesAsked += 1;
      if (notifier.permission === 'askable') notifier.permission = answer;
      return notifier.permission;
    },

    async replaceAll(notifications: LocalNotification[]) {
      notifier.scheduled = notifications;
    },

    async cancelAll() {
      notifier.scheduled = [];
    },

    onTap(listener: (subject: ReminderSubject) => void) {
      tapListener = listener;
      launchTaps.splice(0).forEach((subject) => listener(subject));
      return () => void (tapListener = null);
    },
  };
  return notifier;
}

import * as Notifications from 'expo-notifications';
import { z } from 'zod';

import { REMINDER_TYPES } from '@/shared/domain/reminders/reminder';
import type { LocalNotification, NotificationPermission, Notifier } from '@/shared/services/notifier';

const channelId = 'reminders';

/** iOS cuts a date to whole seconds, and throws unless it is then still ahead. */
const SHORTEST_NOTICE_MS = 2000;

const subjectSchema = z.object({ type: z.enum(REMINDER_TYPES), refId: z.string().optional() });

// Without a handler, nothing shows while the app is open.
Notifications.setNotificationHandler({
  handleNotification: async () => ({ shouldShowBanner: true, shouldShowList: true, shouldPlaySound: true, shouldSetBadge: false }),
});

function permissionOf({ status, canAskAgain }: Notifications.NotificationPermissionsStatus): NotificationPermission {
  if (status === 'granted') return 'granted';
  // Android 13 says "denied" before it has ever asked, so the status can't tell these two apart.
  return canAskAgain ? 'askable' : 'blocked';
}

function setChannel(name: string) {
  return Notifications.setNotificationChannelAsync(channelId, { name, importance: Notifications.AndroidImportance.DEFAULT });
}

function triggerOf({ fireAt, repeat }: LocalNotification): Notifications.NotificationTriggerInput {
  const { DATE, WEEKLY } = Notifications.SchedulableTriggerInputTypes;
  // The system counts weekdays from 1.
  if (repeat) return { type: WEEKLY, channelId, weekday: repeat.weekday + 1, hour: repeat.hour, minute: 0 };
  return { type: DATE, channelId, date: new Date(fireAt) };
}

async function schedule(notification: LocalNotification): Promise<void> {
  const { id, title, body, subject, fireAt, repeat } = notification;
  if (!repeat && Date.parse(fireAt) - Date.now() < SHORTEST_NOTICE_MS) return;
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, data: subject, sound: true },
    trigger: triggerOf(notification),
  });
}

export const deviceNotifier: Notifier = {
  getPermission: async () => permissionOf(await Notifications.getPermissionsAsync()),

  async requestPermission(channelName) {
    // Android shows its question only once a channel exists.
    await setChannel(channelName);
    return permissionOf(await Notifications.requestPermissionsAsync());
  },

  async replaceAll(notifications, channelName) {
    await setChannel(channelName);
    const wanted = new Set(notifications.map(({ id }) => id));
    for (const { identifier } of await Notifications.getAllScheduledNotificationsAsync()) {
      if (!wanted.has(identifier)) await Notifications.cancelScheduledNotificationAsync(identifier);
    }
    // Listed ones are set again too: after a force stop, Android still lists those whose alarms it has dropped.
    for (const notification of notifications) await schedule(notification);
  },

  async cancelAll() {
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
  },

  onTap(listener) {
    function report({ notification }: Notifications.NotificationResponse) {
      Notifications.clearLastNotificationResponse();
      const subject = subjectSchema.safeParse(notification.request.content.data);
      if (subject.success) listener(subject.data);
    }

    const subscription = Notifications.addNotificationResponseReceivedListener(report);
    const launchTap = Notifications.getLastNotificationResponse();
    if (launchTap) report(launchTap);
    return () => subscription.remove();
  },
};

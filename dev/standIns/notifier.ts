import type { ReminderSubject } from '@/shared/domain/reminders/reminder';
import { nextWeeklyTime } from '@/shared/domain/reminders/weekly';
import type { LocalNotification, NotificationPermission, Notifier } from '@/shared/services/notifier';

import { clearNotificationCards, showNotificationCard } from './notificationCard';
import { PERMISSION_KEY, SCHEDULE_KEY } from './notificationKeys';

const tapListeners = new Set<(subject: ReminderSubject) => void>();

function readSchedule(): LocalNotification[] {
  return JSON.parse(localStorage.getItem(SCHEDULE_KEY) ?? '[]');
}

function saveSchedule(notifications: LocalNotification[]) {
  localStorage.setItem(SCHEDULE_KEY, JSON.stringify(notifications));
}

async function getPermission(): Promise<NotificationPermission> {
  const saved = localStorage.getItem(PERMISSION_KEY);
  return saved === 'granted' || saved === 'blocked' ? saved : 'askable';
}

/** As on a phone, a repeating notification goes by its weekday and hour, and any other is dropped once its time has passed. */
function stillAhead(notifications: LocalNotification[], now: Date): LocalNotification[] {
  return notifications
    .map((each) => (each.repeat ? { ...each, fireAt: nextWeeklyTime(each.repeat, now).toISOString() } : each))
    .filter(({ fireAt }) => new Date(fireAt) > now);
}

function deliverDue() {
  const now = new Date();
  const schedule = readSchedule();
  const due = schedule.filter(({ fireAt }) => new Date(fireAt) <= now);
  if (due.length > 0) saveSchedule(stillAhead(schedule, now));
  for (const each of due) showNotificationCard(each, () => tapListeners.forEach((listener) => listener(each.subject)));
}

setInterval(deliverDue, 1000);

/** A browser can't schedule a notification, so this one draws each over the page when it falls due. */
export const previewNotifier: Notifier = {
  getPermission,

  async requestPermission() {
    if ((await getPermission()) === 'askable') {
      localStorage.setItem(PERMISSION_KEY, localStorage.getItem(PERMISSION_KEY) === 'refusing' ? 'blocked' : 'granted');
    }
    return getPermission();
  },

  async replaceAll(notifications) {
    // A phone would have shown those that fell due while the page was closed.
    deliverDue();
    saveSchedule(stillAhead(notifications, new Date()));
  },

  async cancelAll() {
    localStorage.removeItem(SCHEDULE_KEY);
    clearNotificationCards();
  },

  onTap(listener) {
    tapListeners.add(listener);
    return () => void tapListeners.delete(listener);
  },
};

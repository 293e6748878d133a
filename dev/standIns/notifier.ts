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

function deliverDue() {
  const now = new Date();
  for (const due of readSchedule().filter(({ fireAt }) => new Date(fireAt) <= now)) {
    const others = readSchedule().filter(({ id }) => id !== due.id);
    saveSchedule(due.repeat ? [...others, { ...due, fireAt: nextWeeklyTime(due.repeat, now).toISOString() }] : others);
    showNotificationCard(due, () => tapListeners.forEach((listener) => listener(due.subject)));
  }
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
    saveSchedule(notifications);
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

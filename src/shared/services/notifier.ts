import type { ReminderSubject, WeeklyTime } from '@/shared/domain/reminders/reminder';

/** Once it is `blocked`, only the phone's settings can grant it. */
export type NotificationPermission = 'granted' | 'askable' | 'blocked';

export type LocalNotification = {
  id: string;
  title: string;
  body: string;
  subject: ReminderSubject;
  /** An ISO instant. */
  fireAt: string;
  repeat?: WeeklyTime;
};

/** The system's local notifications. `channelName` is what Android's settings call them. */
export type Notifier = {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(channelName: string): Promise<NotificationPermission>;
  /** Leaves exactly these in the schedule, whatever it held before. */
  replaceAll(notifications: LocalNotification[], channelName: string): Promise<void>;
  /** Empties the schedule, and clears those already delivered. */
  cancelAll(): Promise<void>;
  /** Reports each tap once, the one that started the app included. Returns the way to stop listening. */
  onTap(listener: (subject: ReminderSubject) => void): () => void;
};

import { expect, type Page } from '@playwright/test';

import type { ReminderType } from '@/shared/domain/reminders/reminder';
import type { LocalNotification } from '@/shared/services/notifier';
import { PERMISSION_KEY, SCHEDULE_KEY, type PreviewPermission } from '@dev/standIns/notificationKeys';

/** Call it before the page opens. An answer given later in the flow outlasts a reload. */
export async function startWithNotificationPermission(page: Page, permission: PreviewPermission) {
  await page.addInitScript(([key, value]) => localStorage.setItem(key, localStorage.getItem(key) ?? value), [PERMISSION_KEY, permission]);
}

/** Soonest first. The schedule follows a save by a moment, so read it with `expect.poll`. */
export async function scheduledNotifications(page: Page, type?: ReminderType): Promise<LocalNotification[]> {
  const all: LocalNotification[] = JSON.parse(await page.evaluate((key) => localStorage.getItem(key) ?? '[]', SCHEDULE_KEY));
  return all.filter(({ subject }) => !type || subject.type === type);
}

/** Moves the clock to the next notification of that type, and taps it when it shows. */
export async function tapNextNotification(page: Page, type: ReminderType) {
  await expect.poll(() => scheduledNotifications(page, type)).not.toEqual([]);
  const [{ fireAt, title }] = await scheduledNotifications(page, type);
  await page.clock.setSystemTime(fireAt);
  await page.getByRole('region', { name: 'Preview notifications' }).getByRole('button', { name: title }).click();
}

import type { ReminderType } from '@/shared/domain/reminders/reminder';
import { useAskForNotifications, useNotificationPermission } from '@/shared/queries/notificationPermission';
import { useReminderPlan, useSettleReminders } from '@/shared/queries/reminders';
import { useServices } from '@/shared/services/services';
import { updateSettings, useSettings, type Settings } from '@/shared/state/settings';

export function useReminderSettings() {
  const { system } = useServices();
  const settle = useSettleReminders();

  /** A change counts from now on: moving the weekly day to yesterday does not make a reminder due. */
  function change(type: ReminderType, patch: Partial<Settings>) {
    settle(type).catch(console.warn);
    updateSettings(patch);
  }

  return {
    settings: useSettings(),
    upcoming: useReminderPlan(),
    permission: useNotificationPermission().data,
    ask: useAskForNotifications(),
    openSystemSettings: () => system.openSettings(),
    change,
  };
}

import type { TFunction } from 'i18next';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { subjectOf, type Reminder } from '@/shared/domain/reminders/reminder';
import { useNotificationPermission } from '@/shared/queries/notificationPermission';
import { useReminderPlan } from '@/shared/queries/reminders';
import type { LocalNotification } from '@/shared/services/notifier';
import { useServices } from '@/shared/services/services';
import { runInBackground } from '@/shared/state/background';
import { messageOf } from '@/shared/ui/reminders/reminderLooks';

function notificationOf(reminder: Reminder, t: TFunction): LocalNotification {
  const { id, fireAt, repeat } = reminder;
  return { id, ...messageOf(reminder, t), subject: subjectOf(reminder), fireAt: fireAt.toISOString(), repeat };
}

/** Hands the plan to the system when it changes, and at each return to the app, which mends whatever the system lost. */
export function useReminderSchedule(): void {
  const { t } = useTranslation();
  const { notifier } = useServices();
  const { data: permission, dataUpdatedAt: openedAt } = useNotificationPermission();
  const channelName = t('reminders.title');
  // As text, since the plan is made anew each minute and is mostly the same.
  const schedule = JSON.stringify(useReminderPlan().map((reminder) => notificationOf(reminder, t)));
  const lastRun = useRef(Promise.resolve());

  useEffect(() => {
    if (!permission) return;
    let superseded = false;
    const previous = lastRun.current;

    // One run at a time, or an older one could bring back what a newer one cancelled.
    lastRun.current = runInBackground(async (signal) => {
      await previous;
      if (superseded || signal.aborted) return;
      await (permission === 'granted' ? notifier.replaceAll(JSON.parse(schedule), channelName) : notifier.cancelAll());
    }).catch(console.warn);

    return () => {
      superseded = true;
    };
  }, [notifier, permission, schedule, channelName, openedAt]);
}

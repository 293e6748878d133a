import { useSegments } from 'expo-router';
import { useEffect } from 'react';

import { typesToStart } from '@/shared/domain/reminders/banners';
import { useRecords } from '@/shared/queries/records';
import { useSettleReminders } from '@/shared/queries/reminders';
import { useServices } from '@/shared/services/services';
import { runInBackground } from '@/shared/state/background';
import { useToday } from '@/shared/state/clock';
import { remindersTable } from '@/shared/storage/reminders';
import { useOpenReminder } from '@/shared/ui/reminders/useOpenReminder';

import { ReminderQuestion } from './ReminderQuestion';
import { useReminderSchedule } from './useReminderSchedule';

/** The only part of the app that schedules anything. */
export function ReminderJob() {
  useReminderSchedule();
  useBannerStart();

  return (
    <>
      <ReminderTaps />
      <ReminderQuestion />
    </>
  );
}

function ReminderTaps() {
  const { notifier } = useServices();
  // `router.canDismiss()` says no on a screen that a link started the app on.
  const [group] = useSegments();
  const open = useOpenReminder({ isAboveTabs: group !== undefined && group !== '(tabs)' });

  useEffect(() => notifier.onTap(open), [notifier, open]);
  return null;
}

/** Notes from when banners count: at first launch, and again if the clock is set back. */
function useBannerStart() {
  const marks = useRecords(remindersTable);
  const settle = useSettleReminders();
  const today = useToday();

  useEffect(() => {
    const types = typesToStart(marks, new Date());
    if (types.length > 0) runInBackground(() => settle(...types)).catch(console.warn);
  }, [marks, settle, today]);
}

import { useCallback, useDeferredValue, useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { bannersOf } from '@/shared/domain/reminders/banners';
import { planReminders, type ReminderPlan } from '@/shared/domain/reminders/plan';
import type { Reminder, ReminderType } from '@/shared/domain/reminders/reminder';
import { useNow } from '@/shared/state/clock';
import { useSettings, type Settings } from '@/shared/state/settings';
import { bitesTable } from '@/shared/storage/bites';
import { checklistTable } from '@/shared/storage/checklist';
import { pinsTable } from '@/shared/storage/pins';
import { remindersTable } from '@/shared/storage/reminders';

import { useHome } from './home';
import { usePlannedOutings } from './places';
import { put, useRecords, useRecordWriter } from './records';
import { useWeather } from './weather';

function weeklyTimeOf({ weeklyEnabled, weeklyReminderDay, weeklyReminderHour }: Settings) {
  return weeklyEnabled ? { weekday: weeklyReminderDay, hour: weeklyReminderHour } : null;
}

function usePlan(now: Date): ReminderPlan {
  const weekly = useSettings(useShallow(weeklyTimeOf));
  const afterRainEnabled = useSettings((settings) => settings.afterRainEnabled);
  const larvaEnabled = useSettings((settings) => settings.larvaEnabled);
  const weather = useWeather(useHome()).data;
  // Deferred, so that a save among thousands of records is painted before they are planned again.
  const pins = useDeferredValue(useRecords(pinsTable));
  const bites = useDeferredValue(useRecords(bitesTable));
  const outings = usePlannedOutings();

  return useMemo(
    () => planReminders({ weekly, afterRainEnabled, larvaEnabled, homeDays: weather?.daily ?? [], pins, bites, outings, now }),
    [weekly, afterRainEnabled, larvaEnabled, weather, pins, bites, outings, now],
  );
}

/** The reminders to come, soonest first. */
export function useReminderPlan(): Reminder[] {
  return usePlan(useNow()).upcoming;
}

/** The reminders that are due and not yet acted on, at most one of each type. */
export function useDueReminders(): Reminder[] {
  const now = useNow();
  return bannersOf(usePlan(now).due, useRecords(remindersTable), useRecords(checklistTable), now);
}

/** Takes down the banners of those types, until another such reminder falls due. */
export function useSettleReminders(): (...types: ReminderType[]) => Promise<void> {
  const write = useRecordWriter();
  return useCallback(
    (...types) => write(put(remindersTable, ...types.map((id) => ({ id, settledAt: new Date().toISOString() })))),
    [write],
  );
}

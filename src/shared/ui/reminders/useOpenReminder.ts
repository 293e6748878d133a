import { router } from 'expo-router';
import { useCallback } from 'react';

import type { ReminderSubject, ReminderType } from '@/shared/domain/reminders/reminder';
import { useSettleReminders } from '@/shared/queries/reminders';
import { updateSettings } from '@/shared/state/settings';
import type { Mode } from '@stillgrass/contract/mode';

type Destination = {
  routeOf(refId?: string): { tab: string } | { screen: string };
  mode?: Mode;
  /** Opening it is not enough: its banner stays until the pin is emptied or the day is filled in. */
  awaitsRecord?: boolean;
};

const DESTINATIONS: Record<ReminderType, Destination> = {
  weekly: { routeOf: () => ({ tab: '/checklist' }) },
  after_rain: { routeOf: () => ({ tab: '/checklist' }), mode: 'mosquito' },
  larva: { routeOf: (id) => (id ? { screen: `/pins/${id}` } : { tab: '/map?drawer=open' }), mode: 'mosquito', awaitsRecord: true },
  symptom: { routeOf: (id) => ({ screen: id ? `/bites/${id}` : '/bites' }), awaitsRecord: true },
  body_check: { routeOf: (id) => ({ screen: `/outings/${id}/body-check` }) },
};

/** Opens the thing that a notification or a banner is about. */
export function useOpenReminder({ isAboveTabs = false } = {}): (subject: ReminderSubject) => void {
  const settle = useSettleReminders();

  return useCallback(
    ({ type, refId }) => {
      const { routeOf, mode, awaitsRecord } = DESTINATIONS[type];
      if (mode) updateSettings({ mode });
      if (!awaitsRecord) settle(type).catch(console.warn);

      const route = routeOf(refId);
      if ('screen' in route) router.navigate(route.screen);
      // From above the tabs, `navigate` would stack a second set of them on top.
      else if (isAboveTabs) router.dismissTo(route.tab);
      else router.navigate(route.tab);
    },
    [settle, isAboveTabs],
  );
}

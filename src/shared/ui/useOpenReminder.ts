import { router } from 'expo-router';
import { useCallback } from 'react';

import type { ReminderSubject, ReminderType } from '@/shared/domain/reminders/reminder';
import { useSettleReminders } from '@/shared/queries/reminders';
import { updateSettings } from '@/shared/state/settings';
import type { Mode } from '@stillgrass/contract/mode';

type Destination = {
  open(refId?: string): void;
  mode?: Mode;
  /** Opening it is not enough: its banner stays until the pin is emptied or the day is filled in. */
  awaitsRecord?: boolean;
};

/** From a screen above the tabs, `navigate` would stack a second set of tabs on top. */
function openTab(href: string) {
  if (router.canDismiss()) router.dismissTo(href);
  else router.navigate(href);
}

const DESTINATIONS: Record<ReminderType, Destination> = {
  weekly: { open: () => openTab('/checklist') },
  after_rain: { open: () => openTab('/checklist'), mode: 'mosquito' },
  larva: { open: (id) => (id ? router.navigate(`/pins/${id}`) : openTab('/map?drawer=open')), mode: 'mosquito', awaitsRecord: true },
  symptom: { open: (id) => router.navigate(id ? `/bites/${id}` : '/bites'), awaitsRecord: true },
  body_check: { open: (id) => router.navigate(`/outings/${id}/body-check`) },
};

/** Opens the thing that a notification or a banner is about. */
export function useOpenReminder(): (subject: ReminderSubject) => void {
  const settle = useSettleReminders();

  return useCallback(
    ({ type, refId }) => {
      const { open, mode, awaitsRecord } = DESTINATIONS[type];
      if (mode) updateSettings({ mode });
      if (!awaitsRecord) settle(type).catch(console.warn);
      open(refId);
    },
    [settle],
  );
}

import { z } from 'zod';
import { create } from 'zustand';

import { createSavedStore } from './savedStore';

/** Each of the two ways of asking for notifications stops once the user has answered it. */
export const useReminderPrompt = createSavedStore(
  'reminderPrompt',
  z.object({ questionAnswered: z.boolean().catch(false), offerAnswered: z.boolean().catch(false) }),
);

export const useRemindersWanted = create(() => false);

/** Call it after saving something that wants a reminder. The user is asked for permission once, with the reason. */
export function requestReminders(): void {
  useRemindersWanted.setState(true);
}

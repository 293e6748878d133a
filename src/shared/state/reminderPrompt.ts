import { create } from 'zustand';

export const useRemindersWanted = create(() => false);

/** Call it after saving something that wants a reminder. The user is asked for permission once, with the reason. */
export function requestReminders(): void {
  useRemindersWanted.setState(true);
}

import { focusManager } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useSyncExternalStore } from 'react';

/** Whether the user is looking at this screen: no other covers it, and the app is not in the background. */
export function useIsInFront(): boolean {
  const appIsActive = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  return useIsFocused() && appIsActive;
}

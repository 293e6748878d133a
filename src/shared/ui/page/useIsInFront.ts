import { focusManager } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { startTransition, useCallback, useState, useSyncExternalStore } from 'react';

/**
 * Whether the user is looking at this screen: no other covers it, and the app is not in the background.
 * It lags just behind a change of screen, so that the work that it starts does not hold up the change itself.
 */
export function useIsInFront(): boolean {
  const appIsActive = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  const [isFocused, setFocused] = useState(false);

  useFocusEffect(
    useCallback(() => {
      startTransition(() => setFocused(true));
      return () => startTransition(() => setFocused(false));
    }, []),
  );
  return isFocused && appIsActive;
}

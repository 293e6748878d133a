import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/shared/services/services';
import { runClock } from '@/shared/state/clock';

/** Tells the queries and the clock when the connection changes and when the app returns to the foreground. */
export function useDeviceSignals(): void {
  const { system } = useServices();

  useEffect(() => onlineManager.setEventListener(system.watchConnection), [system]);

  useEffect(() => {
    let stopClock = runClock();
    const appState = AppState.addEventListener('change', (state) => {
      stopClock();
      if (state === 'active') stopClock = runClock();
      focusManager.setFocused(state === 'active');
    });
    return () => {
      stopClock();
      appState.remove();
    };
  }, []);
}

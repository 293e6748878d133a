import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';

/** Call it at the top of a test file. It gives the way to leave the app and come back, after the clock has moved by `ms`. */
export function controlForeground() {
  const listeners = new Set<(state: string) => void>();
  const report = (state: string) => act(async () => listeners.forEach((listener) => listener(state)));

  beforeEach(() => {
    // A Thursday, on the phone's clock.
    jest.useFakeTimers({ now: new Date('2027-06-10T12:00'), doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
    jest.mocked(AppState.addEventListener).mockImplementation((_event, listener) => {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    });
  });

  return async function comeBackAfter(ms: number) {
    await report('background');
    jest.setSystemTime(Date.now() + ms);
    await report('active');
  };
}

import { randomUUID } from 'node:crypto';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, render, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import type { Change } from '@/shared/queries/records';
import type { Settings } from '@/shared/state/settings';
import { hideToast } from '@/shared/state/toast';
import { openDatabase } from '@/shared/storage/database';
import { createApp } from '@/shell/createApp';

import { folderContext, localeFiles } from './folderContext';
import { createTestServices, HOME, type TestServices } from './testServices';

const files = { routes: folderContext('app', /\.tsx$/), locales: localeFiles };
// Compiled now, so that a cold cache does not count against the first test's time limit.
files.routes.keys().forEach(files.routes);

type Options = {
  path?: string;
  /** Null is a fresh install. Otherwise first launch is done, with a home in Accra. */
  settings?: Partial<Settings> | null;
  /** Saved before the app starts, as in `[put(pinsTable, pin)]`. */
  records?: Change[];
  /** Further entries of AsyncStorage, as raw text. */
  storage?: Record<string, string>;
  services?: TestServices;
};

async function launch(services: TestServices, path?: string) {
  hideToast();
  const App = createApp(files, services);
  render(<App />);
  await waitFor(() => expect(screen.toJSON()).not.toBeNull());
  if (path) await act(async () => router.navigate(path));
}

/** Starts the whole app on a new phone. `restart` closes it and opens it again on the same one. */
export async function renderApp({ path, settings = {}, records = [], storage = {}, services }: Options = {}) {
  const phone = services ?? (await createTestServices());
  await (await openDatabase(phone.sqlite)).write(records.flatMap(({ statements }) => statements));
  await AsyncStorage.clear();
  await AsyncStorage.multiSet(Object.entries(storage));
  if (settings) {
    const state = {
      deviceId: randomUUID(),
      homeLat: HOME.lat,
      homeLon: HOME.lon,
      districtKey: 'accra-gh',
      districtName: 'Accra',
      localeChosen: 'locale' in settings,
      ...settings,
    };
    await AsyncStorage.setItem('settings', JSON.stringify({ state, version: 0 }));
  }
  await launch(phone, path);

  async function restart(at?: string) {
    screen.unmount();
    await launch(phone, at);
  }
  return { ...phone, restart };
}

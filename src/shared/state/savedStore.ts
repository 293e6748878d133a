import AsyncStorage from '@react-native-async-storage/async-storage';
import { t } from 'i18next';
import type { z } from 'zod';
import { create } from 'zustand';
import { createJSONStorage, persist, type StateStorage } from 'zustand/middleware';

import { showToast } from './toast';

const stores = new Map<string, { load(): Promise<void> }>();

const storage: StateStorage<Promise<void>> = {
  getItem: (key) => AsyncStorage.getItem(key),
  setItem: (key, value) => AsyncStorage.setItem(key, value).catch(() => showToast({ message: t('common.error.save') })),
  removeItem: (key) => AsyncStorage.removeItem(key),
};

/**
 * A zustand store kept in AsyncStorage. Its `setState` resolves once the change is written.
 * Give every field of the schema a `.catch(default)`, so that one unreadable value costs only itself.
 */
export function createSavedStore<State extends object>(name: string, schema: z.ZodType<State>) {
  const defaults = () => schema.parse({});
  let loadError: unknown;

  const store = create<State>()(
    persist(defaults, {
      name,
      storage: createJSONStorage<State, Promise<void>>(() => storage),
      merge: (saved) => schema.catch(defaults).parse(saved),
      onRehydrateStorage: () => (_state, error) => (loadError = error),
    }),
  );

  stores.set(name, {
    async load() {
      await store.persist.rehydrate();
      // Garbled text is lost for good and gives way to the defaults. A failed read may pass, so nothing is written over it.
      if (loadError instanceof SyntaxError) await store.setState(defaults());
      else if (loadError) throw loadError;
    },
  });
  return store;
}

/** Sets every saved store to what AsyncStorage holds, which after a wipe is its defaults. */
export async function loadSavedStores(): Promise<void> {
  await Promise.all([...stores.values()].map((store) => store.load()));
}

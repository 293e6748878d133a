import AsyncStorage from '@react-native-async-storage/async-storage';
import { t } from 'i18next';
import type { z } from 'zod';
import { create } from 'zustand';
import { createJSONStorage, persist, type StateStorage } from 'zustand/middleware';

import { showToast } from './toast';

const storage: StateStorage<Promise<void>> = {
  getItem: (key) => AsyncStorage.getItem(key),
  setItem: (key, value) => AsyncStorage.setItem(key, value).catch(() => showToast({ message: t('common.error.save') })),
  removeItem: (key) => AsyncStorage.removeItem(key),
};

/**
 * A zustand store kept in AsyncStorage, and read only if the shell's `SAVED_STORES` lists it. Its `setState` resolves once saved.
 * Give every field of the schema a `.catch(default)`, so that one unreadable value costs only itself.
 */
export function createSavedStore<State extends object>(name: string, schema: z.ZodType<State>) {
  const defaults = () => schema.parse({});
  let loadError: unknown;

  const store = create<State>()(
    persist(defaults, {
      name,
      skipHydration: true,
      storage: createJSONStorage<State, Promise<void>>(() => storage),
      merge: (saved) => schema.catch(defaults).parse(saved),
      onRehydrateStorage: () => (_state, error) => (loadError = error),
    }),
  );

  return Object.assign(store, {
    /** Sets the store to what AsyncStorage holds, which after a wipe is its defaults. */
    async load() {
      await store.persist.rehydrate();
      // Garbled text is lost for good and gives way to the defaults. A failed read may pass, so nothing is written over it.
      if (loadError instanceof SyntaxError) await store.setState(defaults());
      else if (loadError) throw loadError;
    },
  });
}

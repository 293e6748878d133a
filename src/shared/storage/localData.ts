import { createContext, use } from 'react';

import type { Database } from './database';

export type LocalData = {
  database: Database;
  /** Closes every screen, empties every store on the phone, and starts again at first launch. */
  wipe(): void;
};

export const LocalDataContext = createContext<LocalData | null>(null);

export function useLocalData(): LocalData {
  const localData = use(LocalDataContext);
  if (!localData) throw new Error('Local data is opened by StartupGate');
  return localData;
}

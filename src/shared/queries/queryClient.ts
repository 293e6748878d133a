import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager, onlineManager, QueryClient } from '@tanstack/react-query';
import { experimental_createQueryPersister } from '@tanstack/react-query-persist-client';

import { DAY_MS } from '@/shared/domain/calendar';
import { UnreachableError } from '@/shared/services/errors';

const PREFIX = 'answer';

const persister = experimental_createQueryPersister({
  prefix: PREFIX,
  // Long enough that a clock set months wrong does not cost a hiker the saved forecast.
  maxAge: 365 * DAY_MS,
  storage: {
    getItem: (key) => AsyncStorage.getItem(key),
    setItem: (key, value) => AsyncStorage.setItem(key, value),
    removeItem: (key) => AsyncStorage.removeItem(key),
    entries: async () => {
      const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(PREFIX));
      return (await AsyncStorage.multiGet(keys)).map(([key, value]): [string, string] => [key, value ?? '']);
    },
  },
});

/** A client that holds the saved answers already. A query with `meta: { saved: true }` is saved under its own key at each success. */
export async function openQueryClient(): Promise<{ queryClient: QueryClient; close(): void }> {
  const queryClient = new QueryClient({
    defaultOptions: {
      // By default TanStack pauses while offline, which would stall SQLite and hide that the server is out of reach.
      queries: {
        networkMode: 'always',
        refetchOnReconnect: true,
        gcTime: Infinity,
        retry: (failures, error) => failures < 1 && error instanceof UnreachableError && onlineManager.isOnline(),
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
  // Saved answers can be fetched again, so one that can't be read must not keep the app from starting.
  await persister.restoreQueries(queryClient).catch(console.warn);

  // An answer from the future means that the clock was set back, and it would otherwise stay fresh until then.
  const doubtTheFuture = () => queryClient.invalidateQueries({ predicate: ({ state }) => state.dataUpdatedAt > Date.now() });
  const stopDoubting = focusManager.subscribe(doubtTheFuture);
  await doubtTheFuture();

  const stopSaving = queryClient.getQueryCache().subscribe((event) => {
    // An answer that can't be saved is still shown, and is fetched again at the next launch.
    if (event.type === 'removed') AsyncStorage.removeItem(`${PREFIX}-${event.query.queryHash}`).catch(console.warn);
    if (event.type === 'updated' && event.action.type === 'success' && event.query.meta?.saved) {
      persister.persistQuery(event.query).catch(console.warn);
    }
  });

  return {
    queryClient,
    close() {
      stopDoubting();
      stopSaving();
      queryClient.clear();
    },
  };
}

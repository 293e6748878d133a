import AsyncStorage from '@react-native-async-storage/async-storage';
import type { QueryClient } from '@tanstack/react-query';

import { directionOf, matchLocale } from '@/shared/i18n/languages';
import { startI18n, type LocaleFiles } from '@/shared/i18n/startI18n';
import { languageTagOf } from '@/shared/i18n/useLanguage';
import { openQueryClient } from '@/shared/queries/queryClient';
import { recordsQuery } from '@/shared/queries/records';
import type { Services } from '@/shared/services/services';
import { resumeBackground } from '@/shared/state/background';
import { useDraft } from '@/shared/state/draft';
import { useModeration } from '@/shared/state/moderation';
import { useReminderPrompt } from '@/shared/state/reminderPrompt';
import { updateSettings, useSettings } from '@/shared/state/settings';
import { hideToast } from '@/shared/state/toast';
import { authorTable } from '@/shared/storage/author';
import { openDatabase, type Database } from '@/shared/storage/database';
import { TABLES } from '@/shared/storage/schema';

import type { BundledFiles } from './bundledFiles';
import { loadFonts } from './fonts';

const SAVED_STORES = [useSettings, useModeration, useDraft, useReminderPrompt];
const FIRST_ROUTES = /_layout|\(tabs\)\/index/;

export type StartedApp = {
  database: Database;
  queryClient: QueryClient;
  /** Empties every store. No screen or job may be running. */
  wipe(): Promise<void>;
};

/** Reads all that is saved, so that the first screen never waits for data. */
export async function startUp(services: Services, { routes, locales }: BundledFiles): Promise<StartedApp> {
  // SQLite takes longest and works on another thread, so it starts first. The rest fills the wait, the first screen's modules included.
  const steps = [
    services.openSqlite().then(openDatabase),
    openQueryClient(),
    loadSettings(services, locales),
    loadFonts().then(() => evaluateFirstRoutes(routes)),
  ] as const;
  // A failure waits for the other steps, which bring the words and fonts to report it in.
  await Promise.allSettled(steps);
  const [database, { queryClient, close }] = await Promise.all(steps);

  await Promise.all(TABLES.map((table) => queryClient.fetchQuery(recordsQuery(database, table))));

  const [author] = await queryClient.fetchQuery(recordsQuery(database, authorTable));
  if (author && author.id !== useSettings.getState().deviceId) await updateSettings({ deviceId: author.id });
  resumeBackground();

  async function wipe() {
    close();
    hideToast();
    await Promise.all([services.notifier.cancelAll(), services.photos.clear(), services.system.clearCaches(), database.destroy()]);
    // Last, so that an app killed halfway still opens on Settings and can be wiped again.
    await AsyncStorage.clear();
  }

  return { database, queryClient, wipe };
}

function evaluateFirstRoutes(routes: BundledFiles['routes']) {
  for (const route of routes.keys()) if (FIRST_ROUTES.test(route)) routes(route);
}

async function loadSettings({ system }: Services, locales: LocaleFiles) {
  const { languageTags, regionCode, usesFahrenheit } = system.readRegionalSettings();
  const localeInUse = () => (useSettings.getState().localeChosen ? useSettings.getState().locale : matchLocale(languageTags));

  // The screen that reports a failed read needs words too.
  await Promise.all(SAVED_STORES.map((store) => store.load())).finally(() => startI18n(locales, languageTagOf(localeInUse(), regionCode)));

  const saved = useSettings.getState();
  const locale = localeInUse();
  if (!saved.deviceId) await updateSettings({ deviceId: system.newId(), units: usesFahrenheit ? 'imperial' : 'metric' });
  if (locale !== saved.locale) await updateSettings({ locale });
  await system.applyDirection(directionOf(locale));
}

// Hermes has no Intl.PluralRules, and without it i18next silently uses English plurals.
import 'intl-pluralrules';

import i18next, { type BackendModule, type ResourceKey } from 'i18next';
import { initReactI18next } from 'react-i18next';

/** The files under locales/, as `require.context` lists them. A file is evaluated only when it is asked for. */
export type LocaleFiles = { keys(): string[]; (path: string): ResourceKey };

/** Loads the given language and English. Each file is one area: `t('today.title')` reads today.json. */
export async function startI18n(files: LocaleFiles, languageTag: string): Promise<void> {
  const bundledFiles: BackendModule = {
    type: 'backend',
    init() {},
    read(language, _namespace, done) {
      const folder = `./${language}/`;
      const paths = files.keys();
      const areas = paths
        .filter((path) => path.startsWith(folder))
        .map((path) => [path.slice(folder.length, -'.json'.length), files(path)]);
      done(null, Object.fromEntries(areas));
    },
  };

  await i18next
    .use(bundledFiles)
    .use(initReactI18next)
    .init({
      lng: languageTag,
      load: 'languageOnly',
      fallbackLng: 'en',
      returnEmptyString: false,
      initAsync: false,
      // Strings end up in React Native's Text, which never reads markup.
      interpolation: { escapeValue: false },
    });
}

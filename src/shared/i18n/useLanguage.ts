import { changeLanguage } from 'i18next';

import { useServices } from '@/shared/services/services';
import { updateSettings, useSettings } from '@/shared/state/settings';
import type { Locale } from '@stillgrass/contract/locales';

import { directionOf } from './languages';

/** The app's language in the device's region, so that English in Britain writes 7 January. */
export function languageTagOf(locale: Locale, regionCode: string | null): string {
  const tag = regionCode ? `${locale}-${regionCode}` : locale;
  // Arabic and Urdu strings are written with 0 to 9. Some regions' own digits would put two kinds in one sentence.
  return directionOf(locale) === 'rtl' ? `${tag}-u-nu-latn` : tag;
}

export function useLanguage(): { locale: Locale; chooseLocale(locale: Locale): Promise<void> } {
  const { system } = useServices();

  return {
    locale: useSettings(({ locale }) => locale),
    async chooseLocale(locale) {
      await changeLanguage(languageTagOf(locale, system.readRegionalSettings().regionCode));
      await updateSettings({ locale, localeChosen: true });
      await system.applyDirection(directionOf(locale));
    },
  };
}

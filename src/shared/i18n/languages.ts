import type { Direction } from '@/shared/services/system';
import { LOCALES, type Locale } from '@stillgrass/contract/locales';

export type Script = 'latin' | 'cyrillic' | 'devanagari' | 'bengali' | 'arabic' | 'nastaliq' | 'cjk';

/** Each language under its own name for itself. */
export const LANGUAGES: Record<Locale, { name: string; script: Script }> = {
  en: { name: 'English', script: 'latin' },
  tr: { name: 'Türkçe', script: 'latin' },
  zh: { name: '中文', script: 'cjk' },
  es: { name: 'Español', script: 'latin' },
  ar: { name: 'العربية', script: 'arabic' },
  fr: { name: 'Français', script: 'latin' },
  bn: { name: 'বাংলা', script: 'bengali' },
  pt: { name: 'Português', script: 'latin' },
  ru: { name: 'Русский', script: 'cyrillic' },
  ur: { name: 'اردو', script: 'nastaliq' },
  id: { name: 'Bahasa Indonesia', script: 'latin' },
  de: { name: 'Deutsch', script: 'latin' },
  ja: { name: '日本語', script: 'cjk' },
  vi: { name: 'Tiếng Việt', script: 'latin' },
  ko: { name: '한국어', script: 'cjk' },
  hi: { name: 'हिन्दी', script: 'devanagari' },
};

export function directionOf(locale: Locale): Direction {
  return locale === 'ar' || locale === 'ur' ? 'rtl' : 'ltr';
}

/** The first of the device's languages that the app speaks, or English. */
export function matchLocale(languageTags: string[]): Locale {
  const spoken = languageTags.flatMap((tag) => {
    const [language] = tag.toLowerCase().split(/[-_]/);
    // Android may still report Indonesian by its withdrawn code.
    return LOCALES.filter((locale) => locale === (language === 'in' ? 'id' : language));
  });
  return spoken[0] ?? 'en';
}

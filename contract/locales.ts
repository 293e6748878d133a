export const LOCALES = ['en', 'tr', 'zh', 'es', 'ar', 'fr', 'bn', 'pt', 'ru', 'ur', 'id', 'de', 'ja', 'vi', 'ko', 'hi'] as const;

export type Locale = (typeof LOCALES)[number];

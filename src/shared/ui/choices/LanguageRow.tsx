import { useTranslation } from 'react-i18next';

import { LANGUAGES } from '@/shared/i18n/languages';
import { useLanguage } from '@/shared/i18n/useLanguage';
import { LOCALES } from '@stillgrass/contract/locales';

import { ChoiceRow } from './ChoiceRow';

const OPTIONS = LOCALES.map((locale) => ({ value: locale, label: LANGUAGES[locale].name }));

export function LanguageRow() {
  const { t } = useTranslation();
  const { locale, chooseLocale } = useLanguage();
  return <ChoiceRow icon="language" label={t('common.language')} options={OPTIONS} value={locale} onChange={chooseLocale} />;
}

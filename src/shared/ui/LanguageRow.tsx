import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LANGUAGES } from '@/shared/i18n/languages';
import { useLanguage } from '@/shared/i18n/useLanguage';
import { LOCALES, type Locale } from '@stillgrass/contract/locales';

import { ChoiceList } from './ChoiceList';
import { LinkRow } from './LinkRow';
import { Sheet } from './Sheet';

const OPTIONS = LOCALES.map((locale) => ({ value: locale, label: LANGUAGES[locale].name }));

/** Shows the language in use, and opens the list of all. */
export function LanguageRow() {
  const { t } = useTranslation();
  const { locale, chooseLocale } = useLanguage();
  const [open, setOpen] = useState(false);

  async function choose(chosen: Locale) {
    setOpen(false);
    await chooseLocale(chosen);
  }

  return (
    <>
      <LinkRow icon="language" label={t('common.language')} help={LANGUAGES[locale].name} onPress={() => setOpen(true)} />
      <Sheet visible={open} title={t('common.language')} onClose={() => setOpen(false)}>
        <ChoiceList label={t('common.language')} options={OPTIONS} value={locale} onChange={choose} />
      </Sheet>
    </>
  );
}

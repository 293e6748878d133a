import { createContext, use, useMemo, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/shared/services/services';
import { useSettings } from '@/shared/state/settings';

import { createFormat, type Format } from './format';
import { directionOf } from './languages';

const FormatContext = createContext<Format | null>(null);

export function FormatProvider({ children }: PropsWithChildren) {
  const { t, i18n } = useTranslation();
  const { system } = useServices();
  const direction = useSettings(({ locale }) => directionOf(locale));
  const units = useSettings((settings) => settings.units);
  const languageTag = i18n.language;

  const format = useMemo(
    () => createFormat({ ...system.readRegionalSettings(), t, languageTag, direction, units }),
    [system, t, languageTag, direction, units],
  );
  return <FormatContext value={format}>{children}</FormatContext>;
}

export function useFormat(): Format {
  const format = use(FormatContext);
  if (!format) throw new Error('Formats are handed out by FormatProvider');
  return format;
}

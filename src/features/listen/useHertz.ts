import { useTranslation } from 'react-i18next';

import { useFormat } from '@/shared/i18n/useFormat';

export function useHertz() {
  const { t } = useTranslation();
  const { isolate, number } = useFormat();
  return (hz: number) => isolate(t('listen.hertz', { value: number(hz) }));
}

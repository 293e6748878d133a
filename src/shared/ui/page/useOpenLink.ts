import { useTranslation } from 'react-i18next';

import { useServices } from '@/shared/services/services';
import { showToast } from '@/shared/state/toast';

/** Opens a page outside the app, or says that no browser would. */
export function useOpenLink(): (url: string) => Promise<void> {
  const { t } = useTranslation();
  const { system } = useServices();
  return (url) => system.openLink(url).catch(() => showToast({ message: t('common.error.link') }));
}

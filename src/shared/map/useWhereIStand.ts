import { useTranslation } from 'react-i18next';

import { useLocate, type LocateOptions } from '@/shared/queries/location';
import { useServices } from '@/shared/services/services';
import { showToast } from '@/shared/state/toast';
import { useAction } from '@/shared/ui/useAction';
import type { Point } from '@stillgrass/contract/point';

/** For a button that needs the user's position. Where there is none, a toast says why. */
export function useWhereIStand(onFound: (point: Point) => void, options?: LocateOptions) {
  const { t } = useTranslation();
  const { system } = useServices();
  const locate = useLocate();

  return useAction(async () => {
    const { point, failure } = await locate(options);
    if (point) return onFound(point);

    const openSettings = { label: t('common.action.openSettings'), onPress: () => system.openSettings() };
    showToast({
      message: t(`common.location.${failure}`),
      action: failure === 'refused' || failure === 'rough' ? openSettings : undefined,
    });
  });
}

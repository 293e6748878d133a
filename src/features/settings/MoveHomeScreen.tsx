import { useTranslation } from 'react-i18next';

import { PlacePicker } from '@/shared/map/PlacePicker';
import { setHome, useHome } from '@/shared/queries/home';
import { Screen } from '@/shared/ui/page/Screen';
import { useExits } from '@/shared/ui/page/useExits';

export function MoveHomeScreen() {
  const { t } = useTranslation();
  const { goBack } = useExits();
  const home = useHome();

  return (
    <Screen scroll={false} title={t('settings.places.moveHome')}>
      <PlacePicker initial={home} confirmLabel={t('settings.places.confirmHome')} onConfirm={(point) => setHome(point).then(goBack)} />
    </Screen>
  );
}

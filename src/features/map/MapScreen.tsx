import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { MapView } from '@/shared/map/MapView';
import { radius } from '@/shared/theme/tokens';
import { IconButton } from '@/shared/ui/IconButton';
import { TabScreen } from '@/shared/ui/page/TabScreen';

import { AddPinButtons } from './components/AddPinButtons';
import { PinDrawer } from './components/PinDrawer';
import { PinSheet } from './components/PinSheet';
import { useMapScreen } from './useMapScreen';

/** The map runs on under the drawer's round corners, while its centre and its credit stay above them. */
const underDrawer = { marginBottom: -radius.lg, paddingBottom: radius.lg };

const setDrawerOpen = (isOpen: boolean) => router.setParams({ drawer: isOpen ? 'open' : undefined });

export function MapScreen({ isDrawerOpen }: { isDrawerOpen: boolean }) {
  const { t } = useTranslation();
  const { mode, entries, scene, showHome, recentre, pinHere, pinCentre, draft, closeDraft, addPin, checkPins } = useMapScreen();

  return (
    <TabScreen scroll={false}>
      <MapView {...scene} centreMark="crosshair" style={underDrawer}>
        <IconButton raised icon="locate" label={t('picker.whereIStand')} busy={recentre.busy} onPress={recentre.run} />
        <IconButton raised icon="home-outline" label={t('map.goHome')} onPress={showHome} />
      </MapView>
      <PinDrawer mode={mode} entries={entries} isOpen={isDrawerOpen} onOpenChange={setDrawerOpen} onCheck={checkPins}>
        <AddPinButtons isLocating={pinHere.busy} onHere={pinHere.run} onCentre={pinCentre} />
      </PinDrawer>
      {draft && <PinSheet title={t(`map.${draft.mode}.new`)} initial={draft} onSave={addPin} onClose={closeDraft} />}
    </TabScreen>
  );
}

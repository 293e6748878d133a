import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useServices } from '@/shared/services/services';
import { radius, space } from '@/shared/theme/tokens';
import { useTheme } from '@/shared/theme/useTheme';
import { IconButton } from '@/shared/ui/IconButton';
import { OnceShown } from '@/shared/ui/page/OnceShown';

import { cameraOn, ZOOM } from './camera';
import { CentreMark, type CentreMarkShape } from './CentreMark';
import { MapCredit } from './MapCredit';
import page from './page.generated.json';
import { useMapPage, type MapScene } from './useMapPage';

type Props = MapScene & {
  centreMark?: CentreMarkShape;
  /** Makes it a small map with an edge, for a card or a form. Without it, the map fills its parent. */
  height?: number;
  style?: StyleProp<ViewStyle>;
  /** Buttons that go above the two for zooming. */
  children?: ReactNode;
};

export function MapView({ centreMark, height, style, children, ...scene }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { MapFrame, serverUrl } = useServices();
  const label = t('common.tabs.map');
  const { frameRef, onMessage } = useMapPage(scene, label);
  const { camera, onCamera } = scene;
  const zoomBy = (steps: number) => onCamera(cameraOn(camera, camera.zoom + steps));

  return (
    <View style={[height ? [styles.inset, { height, borderColor: colors.border }] : styles.full, style]}>
      <View style={StyleSheet.absoluteFill}>
        <OnceShown>
          <MapFrame ref={frameRef} html={page.html} baseUrl={serverUrl} label={label} onMessage={onMessage} />
        </OnceShown>
        {centreMark && <CentreMark shape={centreMark} />}
      </View>
      <View style={styles.buttons}>
        {children}
        <View style={styles.zoom}>
          <IconButton raised icon="add" label={t('picker.zoomIn')} disabled={camera.zoom >= ZOOM.closest} onPress={() => zoomBy(1)} />
          <IconButton raised icon="remove" label={t('picker.zoomOut')} disabled={camera.zoom <= ZOOM.world} onPress={() => zoomBy(-1)} />
        </View>
      </View>
      <MapCredit />
    </View>
  );
}

const styles = StyleSheet.create({
  full: { flex: 1 },
  zoom: { gap: space.sm },
  inset: { borderWidth: 1, borderRadius: radius.md, overflow: 'hidden' },
  // On a short map the column wraps, so that no button is cut off.
  buttons: {
    flex: 1,
    flexWrap: 'wrap',
    alignContent: 'flex-end',
    gap: space.sm,
    paddingTop: space.md,
    paddingHorizontal: space.lg,
    pointerEvents: 'box-none',
  },
});

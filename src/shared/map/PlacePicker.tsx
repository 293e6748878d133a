import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { writeCoordinates } from '@/shared/domain/coordinates';
import { useFormat } from '@/shared/i18n/useFormat';
import { space } from '@/shared/theme/tokens';
import { Button } from '@/shared/ui/Button';
import { IconButton } from '@/shared/ui/IconButton';
import { Stack } from '@/shared/ui/Stack';
import { Text } from '@/shared/ui/Text';
import { TextField } from '@/shared/ui/TextField';
import { useAction } from '@/shared/ui/useAction';
import { useAnnouncement } from '@/shared/ui/useAnnouncement';
import type { Point } from '@stillgrass/contract/point';

import { cameraOn, ZOOM, type Camera } from './camera';
import { MapView } from './MapView';
import { usePlaceSearch } from './usePlaceSearch';
import { useWhereIStand } from './useWhereIStand';

type Props = {
  initial: Point | null;
  confirmLabel: string;
  /** `name` is what the user searched for, if that led to the point. */
  onConfirm(point: Point, name?: string): unknown;
};

const WHOLE_WORLD = cameraOn({ lat: 20, lon: 30 }, ZOOM.world);

/** From far out each tap also closes in, so that a few taps lead from the world to a street. */
const zoomAfterTap = (zoom: number) => Math.max(zoom, Math.min(zoom + 3, ZOOM.district));

export function PlacePicker({ initial, confirmLabel, onConfirm }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const [chosen, setChosen] = useState(() => initial && cameraOn(initial, ZOOM.district));
  const search = usePlaceSearch(setChosen);
  const camera = chosen ?? WHOLE_WORLD;

  function move(to: Camera) {
    search.settle();
    setChosen(to);
  }

  const whereIStand = useWhereIStand((point) => move(cameraOn(point, ZOOM.street)));
  const confirm = useAction(async () => onConfirm({ lat: camera.lat, lon: camera.lon }, search.nameOf(camera)));
  const coordinates = chosen && format.isolate(writeCoordinates(chosen));
  useAnnouncement(coordinates);

  return (
    <Stack fill gap="none">
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={{ flexGrow: 1 }}>
        <Stack gap="xs" style={{ paddingHorizontal: space.lg, paddingBottom: space.md }}>
          <TextField
            label={t('picker.field')}
            value={search.text}
            onChangeText={search.changeText}
            onSubmitEditing={search.submit}
            returnKeyType="search"
            autoCorrect={false}
            error={search.problem && t(`picker.problem.${search.problem}`)}
          />
          {search.matches && search.matches.points.length > 1 && (
            <Button
              variant="text"
              label={t('picker.nextMatch', { shown: search.matches.index + 1, total: search.matches.points.length })}
              onPress={search.showNextMatch}
            />
          )}
        </Stack>
        <MapView
          camera={camera}
          centreMark={chosen ? 'pin' : undefined}
          onCamera={move}
          onTap={(point) => move(cameraOn(point, zoomAfterTap(camera.zoom)))}
          style={{ minHeight: 180 }}
        >
          <IconButton raised icon="locate" label={t('picker.whereIStand')} busy={whereIStand.busy} onPress={whereIStand.run} />
        </MapView>
      </ScrollView>
      <Stack gap="sm" style={{ paddingHorizontal: space.lg, paddingVertical: space.md }}>
        <Text variant="caption" muted center>
          {coordinates ?? t('picker.hint')}
        </Text>
        {/* Confirming now would pass over what was typed. */}
        {search.isUnanswered ? (
          <Button icon="search" label={t('picker.search')} busy={search.isSearching} onPress={search.submit} />
        ) : (
          <Button label={confirmLabel} disabled={!chosen} busy={confirm.busy} onPress={confirm.run} />
        )}
      </Stack>
    </Stack>
  );
}

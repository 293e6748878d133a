import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';

import { writeCoordinates } from '@/shared/domain/coordinates';
import { useFormat } from '@/shared/i18n/useFormat';
import { PlacePicker } from '@/shared/map/PlacePicker';
import { Button } from '@/shared/ui/Button';
import { Card } from '@/shared/ui/Card';
import { HabitatChoice } from '@/shared/ui/choices/HabitatChoice';
import { DiscardGuard } from '@/shared/ui/dialogs/DiscardGuard';
import { ErrorNotice } from '@/shared/ui/Notice';
import { ReturnTo } from '@/shared/ui/page/ReturnTo';
import { Screen } from '@/shared/ui/page/Screen';
import { LinkRow } from '@/shared/ui/rows/LinkRow';
import { TextField } from '@/shared/ui/TextField';
import type { Point } from '@stillgrass/contract/point';

import { DeletePlaceButton } from './components/DeletePlaceButton';
import { PLACE_NAME_MAX } from './placeDraft';
import { usePlaceForm } from './usePlaceForm';

type Props = { id?: string };

export function PlaceFormScreen({ id }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const { original, draft, change, ...form } = usePlaceForm(id);
  const [moving, setMoving] = useState(false);
  const page = useRef<ScrollView>(null);
  const title = original ? t('places.form.edit') : t('places.add');

  function confirmPoint(point: Point, searchedName = '') {
    change({ point, name: draft.name || searchedName });
    setMoving(false);
  }

  function save() {
    if (form.hasNameProblem) page.current?.scrollTo({ y: 0, animated: false });
    form.save();
  }

  if (!form.isAvailable) return <ReturnTo href="/places" />;

  if (!draft.point || moving) {
    return (
      <Screen scroll={false} title={title} onBack={moving ? () => setMoving(false) : undefined}>
        <PlacePicker initial={draft.point ?? form.home} confirmLabel={t('places.form.confirmPoint')} onConfirm={confirmPoint} />
        <DiscardGuard dirty={form.dirty} />
      </Screen>
    );
  }

  const footer = (
    <>
      <ErrorNotice text={form.habitatError ?? form.error} />
      <Button label={t('common.action.save')} busy={form.busy} onPress={save} />
    </>
  );
  return (
    <Screen title={title} footer={footer} scrollRef={page}>
      <Card>
        <TextField
          label={t('places.form.name')}
          value={draft.name}
          onChangeText={(name) => change({ name })}
          limit={PLACE_NAME_MAX}
          error={form.nameError}
          autoCapitalize="words"
          returnKeyType="done"
        />
        <LinkRow
          icon="map-outline"
          label={t('places.form.move')}
          help={format.isolate(writeCoordinates(draft.point))}
          onPress={() => setMoving(true)}
        />
      </Card>
      <Card title={t('common.habitat.label')}>
        <HabitatChoice value={draft.habitat} onChange={(habitat) => change({ habitat })} />
      </Card>
      {original && <DeletePlaceButton name={original.name} onDelete={() => form.remove(original)} />}
      <DiscardGuard dirty={form.dirty} />
    </Screen>
  );
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PIN_NOTES_MAX } from '@/shared/domain/pin';
import { PointPicker } from '@/shared/map/PointPicker';
import { Button } from '@/shared/ui/Button';
import { Sheet } from '@/shared/ui/dialogs/Sheet';
import { ErrorNotice } from '@/shared/ui/Notice';
import { Stack } from '@/shared/ui/Stack';
import { Text } from '@/shared/ui/Text';
import { TextField } from '@/shared/ui/TextField';
import { useAction } from '@/shared/ui/useAction';
import { countCharacters } from '@stillgrass/contract/limits';
import type { Point } from '@stillgrass/contract/point';

import type { PinDraft } from '../usePinWriter';
import { KindChoice } from './KindChoice';

type Props = { title: string; initial: PinDraft; canMove?: boolean; onSave(draft: PinDraft): Promise<void>; onClose(): void };

export function PinSheet({ title, initial, canMove, onSave, onClose }: Props) {
  const { t } = useTranslation();
  const [kind, setKind] = useState(initial.kind);
  const [notes, setNotes] = useState(initial.notes);
  const [{ lat, lon }, setPoint] = useState<Point>(initial);
  const save = useAction(() => onSave({ mode: initial.mode, kind, notes: notes.trim(), lat, lon }).then(onClose), { inline: true });

  return (
    <Sheet
      visible
      title={title}
      dirty={kind !== initial.kind || notes !== initial.notes || lat !== initial.lat || lon !== initial.lon}
      onClose={onClose}
      footer={
        <>
          <ErrorNotice text={save.error} />
          <Button label={t('common.action.save')} disabled={countCharacters(notes) > PIN_NOTES_MAX} busy={save.busy} onPress={save.run} />
        </>
      }
    >
      <KindChoice mode={initial.mode} value={kind} onChange={setKind} />
      <TextField multiline label={t('map.sheet.notes')} limit={PIN_NOTES_MAX} value={notes} onChangeText={setNotes} />
      {canMove && (
        <Stack gap="xs">
          <Text variant="bodyStrong">{t('map.sheet.position')}</Text>
          <PointPicker point={{ lat, lon }} onChange={setPoint} />
        </Stack>
      )}
    </Sheet>
  );
}

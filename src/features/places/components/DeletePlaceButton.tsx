import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '@/shared/i18n/useFormat';
import { Button } from '@/shared/ui/Button';
import { ConfirmDialog } from '@/shared/ui/dialogs/ConfirmDialog';

type Props = { name: string; onDelete(): void };

export function DeletePlaceButton({ name, onDelete }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const [asking, setAsking] = useState(false);

  function confirm() {
    setAsking(false);
    onDelete();
  }

  return (
    <>
      <Button variant="danger" icon="trash-outline" label={t('places.delete.action')} onPress={() => setAsking(true)} />
      <ConfirmDialog
        destructive
        visible={asking}
        title={t('places.delete.title', { name: format.isolate(name) })}
        body={t('places.delete.body')}
        confirmLabel={t('common.action.delete')}
        onConfirm={confirm}
        onCancel={() => setAsking(false)}
      />
    </>
  );
}

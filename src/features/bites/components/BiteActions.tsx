import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { TickBite } from '@/shared/domain/bite';
import { Button } from '@/shared/ui/Button';
import { ConfirmDialog } from '@/shared/ui/dialogs/ConfirmDialog';
import { Stack } from '@/shared/ui/Stack';

import { SummaryButton } from './SummaryButton';

type Props = { bite: TickBite; onSetClosed(closed: boolean): void; onDelete(): void };

export function BiteActions({ bite, onSetClosed, onDelete }: Props) {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);

  function confirmDelete() {
    setAsking(false);
    onDelete();
  }

  return (
    <Stack gap="sm">
      <SummaryButton biteId={bite.id} />
      <Button
        variant="secondary"
        icon={bite.closed ? 'refresh' : 'archive-outline'}
        label={bite.closed ? t('bites.watch.reopen') : t('bites.watch.close')}
        onPress={() => onSetClosed(!bite.closed)}
      />
      <Button variant="danger" icon="trash-outline" label={t('common.action.delete')} onPress={() => setAsking(true)} />
      <ConfirmDialog
        destructive
        visible={asking}
        title={t('bites.delete.title')}
        body={t('bites.delete.body')}
        confirmLabel={t('common.action.delete')}
        onConfirm={confirmDelete}
        onCancel={() => setAsking(false)}
      />
    </Stack>
  );
}

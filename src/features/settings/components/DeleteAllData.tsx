import { useTranslation } from 'react-i18next';

import { Button } from '@/shared/ui/Button';
import { ConfirmDialog } from '@/shared/ui/dialogs/ConfirmDialog';

import { useDeleteAllData } from '../useDeleteAllData';

export function DeleteAllData() {
  const { t } = useTranslation();
  const { stage, ask, cancel, deleteEverywhere, deleteHereOnly } = useDeleteAllData();

  return (
    <>
      <Button variant="danger" icon="trash-outline" label={t('settings.wipe.button')} onPress={ask} />
      <ConfirmDialog
        destructive
        visible={stage === 'asking' || stage === 'deleting'}
        busy={stage === 'deleting'}
        title={t('settings.wipe.title')}
        body={t('settings.wipe.body')}
        confirmLabel={t('settings.wipe.confirm')}
        onConfirm={deleteEverywhere}
        onCancel={cancel}
      />
      <ConfirmDialog
        destructive
        visible={stage === 'unreachable'}
        title={t('settings.wipe.unreachable.title')}
        body={t('settings.wipe.unreachable.body')}
        confirmLabel={t('settings.wipe.unreachable.confirm')}
        cancelLabel={t('settings.wipe.unreachable.cancel')}
        onConfirm={deleteHereOnly}
        onCancel={cancel}
      />
    </>
  );
}

import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/shared/ui/dialogs/ConfirmDialog';
import { ErrorNotice } from '@/shared/ui/Notice';
import { useAction } from '@/shared/ui/useAction';

import { usePostActions } from '../usePostActions';

type Props = { id: string; confirmLabel: string; onCancel(): void; onDeleted?(): void };

export function DeletePostDialog({ id, onDeleted, ...dialog }: Props) {
  const { t } = useTranslation();
  const { deleteOwn } = usePostActions();
  const deletion = useAction(() => deleteOwn(id).then(onDeleted), { inline: true });

  return (
    <ConfirmDialog
      visible
      destructive
      title={t('community.mine.delete.title')}
      body={t('community.mine.delete.body')}
      busy={deletion.busy}
      onConfirm={deletion.run}
      {...dialog}
    >
      <ErrorNotice text={deletion.error} />
    </ConfirmDialog>
  );
}

import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from './ConfirmDialog';

export function DiscardDialog(props: { visible: boolean; onConfirm(): void; onCancel(): void }) {
  const { t } = useTranslation();

  return (
    <ConfirmDialog
      destructive
      title={t('common.discard.title')}
      body={t('common.discard.body')}
      confirmLabel={t('common.discard.confirm')}
      cancelLabel={t('common.discard.cancel')}
      {...props}
    />
  );
}

/** Asks before a screen with unsaved input is left. After a save, navigate from an effect, once `dirty` has been drawn as false. */
export function DiscardGuard({ dirty }: { dirty: boolean }) {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  usePreventRemove(dirty, ({ data }) => setLeaving(data.action));

  return leaving && <DiscardDialog visible onConfirm={() => navigation.dispatch(leaving)} onCancel={() => setLeaving(null)} />;
}

import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView } from 'react-native';
import { Modal } from 'react-native-paper';

import { radius, space } from '@/shared/theme/tokens';
import { Button } from '@/shared/ui/Button';
import { Card } from '@/shared/ui/Card';
import { Stack } from '@/shared/ui/Stack';
import { Text } from '@/shared/ui/Text';
import { useAnnouncement } from '@/shared/ui/useAnnouncement';

import { DialogPortal } from './DialogHost';

type Props = {
  visible: boolean;
  title: string;
  body?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  busy?: boolean;
  onConfirm(): void;
  onCancel(): void;
  children?: ReactNode;
};

export function ConfirmDialog({ visible, ...props }: Props) {
  return visible ? <OpenDialog {...props} /> : null;
}

function OpenDialog({ title, body, confirmLabel, cancelLabel, destructive, busy, onConfirm, onCancel, children }: Omit<Props, 'visible'>) {
  const { t } = useTranslation();
  useAnnouncement(title);
  // An open keyboard would cover the buttons.
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <DialogPortal>
      <Modal
        visible
        dismissable={!busy}
        onDismiss={onCancel}
        overlayAccessibilityLabel={t('common.action.close')}
        // On iOS Paper splits this over two nested views, where a `maxHeight` below 100% would cut the last button off.
        contentContainerStyle={{ margin: space.xl, flexShrink: 1, maxHeight: '100%', borderRadius: radius.lg }}
      >
        <ScrollView style={{ borderRadius: radius.lg }}>
          <Card role="dialog" aria-modal aria-label={title} style={{ padding: space.xl }}>
            <Text role="heading" aria-level={2} variant="heading">
              {title}
            </Text>
            {body !== undefined && <Text>{body}</Text>}
            {children}
            <Stack gap="xs" style={{ marginTop: space.xs }}>
              <Button label={confirmLabel} variant={destructive ? 'danger' : 'primary'} busy={busy} onPress={onConfirm} />
              <Button label={cancelLabel ?? t('common.action.cancel')} variant="text" disabled={busy} onPress={onCancel} />
            </Stack>
          </Card>
        </ScrollView>
      </Modal>
    </DialogPortal>
  );
}

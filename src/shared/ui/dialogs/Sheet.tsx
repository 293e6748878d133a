import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { radius, space } from '@/shared/theme/tokens';
import { useTheme } from '@/shared/theme/useTheme';
import { IconButton } from '@/shared/ui/IconButton';
import { Row, Stack } from '@/shared/ui/Stack';
import { Text } from '@/shared/ui/Text';

import { DialogHost } from './DialogHost';
import { DiscardDialog } from './DiscardGuard';

type Props = {
  visible: boolean;
  title: string;
  onClose(): void;
  /** With unsaved input, closing asks first. */
  dirty?: boolean;
  /** Stays in view above the keyboard, for the main button. */
  footer?: ReactNode;
  children: ReactNode;
};

/** A panel over the bottom of the screen. Toasts lie under it, so show its failures inside it. */
export function Sheet({ visible, ...props }: Props) {
  return visible ? <OpenSheet {...props} /> : null;
}

function OpenSheet({ title, onClose, dirty, footer, children }: Omit<Props, 'visible'>) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { width } = useSafeAreaFrame();
  const reducedMotion = useReducedMotion();
  const [asking, setAsking] = useState(false);
  // Android's back button reaches only the modal, so a second press has to withdraw the question from here.
  const requestClose = () => (dirty ? setAsking(!asking) : onClose());
  const panel = {
    borderTopStartRadius: radius.lg,
    borderTopEndRadius: radius.lg,
    backgroundColor: colors.card,
    paddingBottom: insets.bottom,
  };

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={reducedMotion ? 'none' : 'fade'}
      aria-label={title}
      onRequestClose={requestClose}
    >
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1, width, alignSelf: 'center', backgroundColor: colors.scrim }}>
        <DialogHost>
          <Pressable
            accessible={false}
            tabIndex={-1}
            onPress={requestClose}
            style={{ flexGrow: 1, minHeight: insets.top + space.xxl, outlineStyle: 'solid', outlineWidth: 0 }}
          />
          <View style={[panel, { flexShrink: 1 }]}>
            <Row justify="space-between" style={{ padding: space.sm, paddingStart: space.lg }}>
              <Text role="heading" aria-level={2} variant="heading">
                {title}
              </Text>
              <IconButton icon="close" label={t('common.action.close')} onPress={requestClose} />
            </Row>
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={{ gap: space.lg, padding: space.lg, paddingTop: 0 }}>
              {children}
            </ScrollView>
            {footer && (
              <Stack gap="sm" style={{ padding: space.lg, paddingTop: space.sm }}>
                {footer}
              </Stack>
            )}
          </View>
          <DiscardDialog visible={asking} onConfirm={onClose} onCancel={() => setAsking(false)} />
        </DialogHost>
      </KeyboardAvoidingView>
    </Modal>
  );
}

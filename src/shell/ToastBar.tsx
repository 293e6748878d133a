import { Snackbar } from 'react-native-paper';

import { hideToast, useToast } from '@/shared/state/toast';
import { radius, space } from '@/shared/theme/tokens';
import { useTheme } from '@/shared/theme/useTheme';
import { Row } from '@/shared/ui/Stack';
import { Text } from '@/shared/ui/Text';
import { Touchable } from '@/shared/ui/Touchable';
import { useAnnouncement } from '@/shared/ui/useAnnouncement';

/** Clear of the tab bar, and of a form's main button. */
const LIFT = 72;

export function ToastBar() {
  const { toast, serial } = useToast();
  const { colors } = useTheme();
  useAnnouncement(toast?.message);
  if (!toast) return null;

  const { message, action } = toast;
  const act = () => {
    hideToast();
    action?.onPress();
  };

  return (
    <Snackbar
      key={serial}
      visible
      duration={action ? 10_000 : 5_000}
      onDismiss={hideToast}
      wrapperStyle={{ bottom: LIFT }}
      style={{ borderRadius: radius.md }}
    >
      <Row>
        <Text role="status" color={colors.card} style={{ flex: 1 }}>
          {message}
        </Text>
        {action && (
          <Touchable
            onPress={act}
            style={{ maxWidth: '45%', marginVertical: -space.md, paddingHorizontal: space.sm, borderRadius: radius.sm }}
          >
            <Text variant="bodyStrong" color={colors.card} style={{ textDecorationLine: 'underline' }}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </Row>
    </Snackbar>
  );
}

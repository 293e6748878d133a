import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { space } from '@/shared/theme/tokens';
import { useTheme } from '@/shared/theme/useTheme';
import { IconButton } from '@/shared/ui/IconButton';
import { Row, Stack } from '@/shared/ui/Stack';
import { Text } from '@/shared/ui/Text';

import { PageBody, type PageBodyProps } from './PageBody';
import { useExits } from './useExits';

type Props = PageBodyProps & {
  /** With a title comes the header and its back button. */
  title?: string;
  onBack?(): void;
  headerEnd?: ReactNode;
  /** Stays in view above the keyboard, for the main button. */
  footer?: ReactNode;
};

/** The frame of every screen outside the tabs. */
export function Screen({ title, onBack, headerEnd, footer, ...body }: Props) {
  const { t } = useTranslation();
  const { goBack } = useExits();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();

  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1, backgroundColor: colors.page }}>
      <Stack fill gap="none" style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}>
        {title !== undefined && (
          <Row gap="md" style={{ paddingHorizontal: space.lg, paddingVertical: space.sm }}>
            <IconButton raised icon="arrow-back" label={t('common.action.back')} onPress={onBack ?? goBack} />
            <Text role="heading" variant="heading" style={{ flex: 1 }}>
              {title}
            </Text>
            {headerEnd}
          </Row>
        )}
        <PageBody {...body} />
        {footer && (
          <Stack
            gap="sm"
            style={{ paddingHorizontal: space.lg, paddingVertical: space.md, borderTopWidth: 1, borderTopColor: colors.border }}
          >
            {footer}
          </Stack>
        )}
      </Stack>
    </KeyboardAvoidingView>
  );
}

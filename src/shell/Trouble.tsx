import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useTheme } from '@/shared/theme/useTheme';
import { EmptyState } from '@/shared/ui/EmptyState';
import { PageBody } from '@/shared/ui/page/PageBody';

type Props = { kind: 'start' | 'wipe' | 'crash' | 'missing'; onRecover(): void };

/** A whole screen that says what went wrong and offers one way on. It needs neither the router nor local data. */
export function Trouble({ kind, onRecover }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <View style={{ flex: 1, backgroundColor: colors.page }}>
      <PageBody>
        <EmptyState
          icon="alert-circle-outline"
          title={t(`shell.${kind}.title`)}
          body={t(`shell.${kind}.body`)}
          action={{ label: t(`shell.${kind}.action`), onPress: onRecover }}
        />
      </PageBody>
    </View>
  );
}

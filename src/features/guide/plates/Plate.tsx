import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormat } from '@/shared/i18n/useFormat';
import { pigments, radius, space } from '@/shared/theme/tokens';
import { Stack } from '@/shared/ui/Stack';
import { Text } from '@/shared/ui/Text';

import { Legend } from './Legend';
import { SheetDrawing } from './SheetDrawing';
import type { Sheet } from './sheets/sheet';

type Props = { sheet: Sheet; spokenDescription: string; caption: string };

/** Every translated word is real text outside the drawing, so that it wraps, grows and mirrors while the drawing stays as it is. */
export function Plate({ sheet, spokenDescription, caption }: Props) {
  const { t } = useTranslation();
  const format = useFormat();

  return (
    <Stack>
      <Stack gap="xs">
        <View accessible role="img" aria-label={spokenDescription} style={styles.paper}>
          <SheetDrawing sheet={sheet} />
          {sheet.scaleBar && (
            <Text variant="captionStrong" center color={pigments.ink} style={styles.scale}>
              {t('common.units.mm', { value: format.number(sheet.scaleBar.mm) })}
            </Text>
          )}
        </View>
        <Text variant="caption" muted>
          {caption}
        </Text>
      </Stack>
      <Legend callouts={sheet.callouts} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  paper: { backgroundColor: pigments.paper, borderRadius: radius.md, overflow: 'hidden' },
  scale: { marginBottom: space.sm },
});

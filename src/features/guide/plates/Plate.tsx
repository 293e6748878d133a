import { StyleSheet, View } from 'react-native';

import { pigments, radius } from '@/shared/theme/tokens';
import { Stack } from '@/shared/ui/Stack';
import { Text } from '@/shared/ui/Text';

import { Legend } from './Legend';
import { ScaleBar } from './ScaleBar';
import { SheetDrawing } from './SheetDrawing';
import type { Sheet } from './sheets/sheet';

type Props = { sheet: Sheet; spokenDescription: string; caption: string };

/** Every translated word is real text outside the drawing, so that it wraps, grows and mirrors while the drawing stays as it is. */
export function Plate({ sheet, spokenDescription, caption }: Props) {
  return (
    <Stack>
      <Stack gap="xs">
        <View accessible role="img" aria-label={spokenDescription} style={styles.paper}>
          <SheetDrawing sheet={sheet} />
          {sheet.scaleBar && <ScaleBar {...sheet.scaleBar} />}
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
});

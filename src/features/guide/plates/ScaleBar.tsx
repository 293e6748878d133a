import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormat } from '@/shared/i18n/useFormat';
import { pigments, space } from '@/shared/theme/tokens';
import { Text } from '@/shared/ui/Text';

import { SHEET_WIDTH } from './sheets/sheet';

type Props = { mm: number; length: number };

/** It spans the same width as the drawing above it, so the bar stays true at any size. */
export function ScaleBar({ mm, length }: Props) {
  const { t } = useTranslation();
  const format = useFormat();

  return (
    <View style={styles.strip}>
      <View style={[styles.bar, { width: `${(length / SHEET_WIDTH) * 100}%` }]} />
      <Text variant="captionStrong" color={pigments.ink}>
        {format.isolate(t('common.units.mm', { value: format.number(mm) }))}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { alignItems: 'center', gap: 2, paddingTop: space.xs, paddingBottom: space.sm },
  bar: { height: 6, borderWidth: 1.5, borderTopWidth: 0, borderColor: pigments.ink },
});

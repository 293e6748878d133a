import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { radius, space } from '@/shared/theme/tokens';
import { useTheme } from '@/shared/theme/useTheme';
import { Row } from '@/shared/ui/Stack';
import { Text } from '@/shared/ui/Text';

import type { ChoiceProps } from './choice';
import { RadioTile } from './RadioTile';

type Props<Value> = ChoiceProps<Value> & { drawGlyph?(value: Value, color: string): ReactNode };

const INSET = 2;
const { segment } = StyleSheet.create({
  segment: {
    flexGrow: 1,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    borderRadius: radius.md - INSET,
  },
} as const);

/** Two to four short choices in one control. Paper's SegmentedButtons neither mirrors nor wraps. */
export function Segmented<Value extends string | number>({ label, options, value, onChange, drawGlyph }: Props<Value>) {
  const { colors } = useTheme();
  const track = { padding: INSET, borderRadius: radius.md, borderWidth: 1, borderColor: colors.border, backgroundColor: colors.card };

  return (
    <Row role="radiogroup" aria-label={label} wrap gap="none" align="stretch" style={track}>
      {options.map((option) => (
        <RadioTile key={option.value} chosen={option.value === value} onPress={() => onChange(option.value)} style={segment}>
          {(ink) => (
            <>
              {drawGlyph?.(option.value, ink)}
              <Text variant="bodyStrong" color={ink} center>
                {option.label}
              </Text>
            </>
          )}
        </RadioTile>
      ))}
    </Row>
  );
}

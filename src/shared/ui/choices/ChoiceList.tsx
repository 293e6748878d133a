import { useTheme } from '@/shared/theme/useTheme';
import { Icon } from '@/shared/ui/Icon';
import { rowShape, RowText } from '@/shared/ui/rows/RowText';
import { Stack } from '@/shared/ui/Stack';
import { Touchable } from '@/shared/ui/Touchable';

import type { ChoiceProps } from './choice';

/** One of several choices that each need a row, with room for a line of help. */
export function ChoiceList<Value extends string | number>({ label, options, value, onChange }: ChoiceProps<Value>) {
  const { colors } = useTheme();

  return (
    <Stack role="radiogroup" aria-label={label} gap="xs">
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            accessibilityHint={option.help}
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            style={rowShape}
          >
            <RowText {...option} />
            <Icon name={chosen ? 'checkmark-circle' : 'ellipse-outline'} size={24} color={chosen ? colors.accent : colors.outline} />
          </Touchable>
        );
      })}
    </Stack>
  );
}

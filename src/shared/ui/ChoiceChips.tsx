import { radius, space } from '@/shared/theme/tokens';
import { useTheme } from '@/shared/theme/useTheme';

import type { ChoiceProps } from './choice';
import { Icon } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

const chip = {
  flexDirection: 'row',
  alignItems: 'center',
  gap: space.xs,
  maxWidth: '100%',
  paddingHorizontal: space.md,
  borderWidth: 1,
  borderRadius: radius.md,
} as const;

/** One of many short choices, wrapping over lines. */
export function ChoiceChips<Value extends string | number>({ label, options, value, onChange }: ChoiceProps<Value>) {
  const { colors } = useTheme();

  return (
    <Row role="radiogroup" aria-label={label} wrap>
      {options.map((option) => {
        const chosen = option.value === value;
        const ink = chosen ? colors.onAccent : colors.text;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            style={[chip, { borderColor: chosen ? colors.accent : colors.border, backgroundColor: chosen ? colors.accent : colors.well }]}
          >
            {option.icon && <Icon name={option.icon} size={18} color={ink} />}
            <Text color={ink}>{option.label}</Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

import { radius, space } from '@/shared/theme/tokens';
import { Icon } from '@/shared/ui/Icon';
import { Row } from '@/shared/ui/Stack';
import { Text } from '@/shared/ui/Text';

import type { ChoiceProps } from './choice';
import { RadioTile } from './RadioTile';

const chip = {
  flexDirection: 'row',
  alignItems: 'center',
  gap: space.xs,
  maxWidth: '100%',
  paddingHorizontal: space.md,
  borderRadius: radius.md,
} as const;

/** One of many short choices, wrapping over lines. */
export function ChoiceChips<Value extends string | number>({ label, options, value, onChange }: ChoiceProps<Value>) {
  return (
    <Row role="radiogroup" aria-label={label} wrap>
      {options.map((option) => (
        <RadioTile key={option.value} outlined chosen={option.value === value} onPress={() => onChange(option.value)} style={chip}>
          {(ink) => (
            <>
              {option.icon && <Icon name={option.icon} size={18} color={ink} />}
              <Text color={ink}>{option.label}</Text>
            </>
          )}
        </RadioTile>
      ))}
    </Row>
  );
}

import { Pressable } from 'react-native';
import { Switch } from 'react-native-paper';

import { TOUCH_TARGET } from '@/shared/theme/tokens';
import { Row, Stack } from '@/shared/ui/Stack';
import { Text } from '@/shared/ui/Text';

import { rowShape, RowText, type RowTextProps } from './RowText';

type Props = RowTextProps & { value: boolean; onChange(value: boolean): void };

/** The help runs under the whole row, since the icon and the switch leave it only a narrow column. */
export function ToggleRow({ value, onChange, help, ...text }: Props) {
  return (
    <Stack gap="xs">
      <Row gap="md">
        {/* The words are a wider target for a thumb. Screen readers and keyboards use the switch itself. */}
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={() => onChange(!value)}
          style={[rowShape, { flex: 1, minHeight: TOUCH_TARGET }]}
        >
          <RowText {...text} />
        </Pressable>
        <Switch accessibilityLabel={text.label} value={value} onValueChange={onChange} />
      </Row>
      {help !== undefined && (
        <Text variant="caption" muted>
          {help}
        </Text>
      )}
    </Stack>
  );
}

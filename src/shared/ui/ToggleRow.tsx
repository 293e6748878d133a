import { Pressable } from 'react-native';
import { Switch } from 'react-native-paper';

import { TOUCH_TARGET } from '@/shared/theme/tokens';

import { rowShape, RowText, type RowTextProps } from './RowText';
import { Row } from './Stack';

type Props = RowTextProps & { value: boolean; onChange(value: boolean): void };

export function ToggleRow({ value, onChange, ...text }: Props) {
  return (
    <Row gap="lg">
      {/* The words are a wider target for a thumb. Screen readers and keyboards use the switch itself. */}
      <Pressable accessible={false} tabIndex={-1} onPress={() => onChange(!value)} style={[rowShape, { flex: 1, minHeight: TOUCH_TARGET }]}>
        <RowText {...text} />
      </Pressable>
      <Switch accessibilityLabel={text.label} value={value} onValueChange={onChange} />
    </Row>
  );
}

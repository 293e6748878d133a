import { useTheme } from '@/shared/theme/useTheme';
import { Icon } from '@/shared/ui/Icon';
import { Touchable } from '@/shared/ui/Touchable';

import { rowShape, RowText } from './RowText';

type Props = { label: string; help?: string; checked: boolean; disabled?: boolean; onChange(checked: boolean): void };

/** Paper's Checkbox draws nothing without an icon font of 1.3 MB. */
export function CheckRow({ label, help, checked, disabled, onChange }: Props) {
  const { colors } = useTheme();

  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      accessibilityHint={help}
      aria-checked={checked}
      disabled={disabled}
      onPress={() => onChange(!checked)}
      style={[rowShape, disabled && { opacity: 0.45 }]}
    >
      <Icon name={checked ? 'checkbox' : 'square-outline'} size={26} color={checked ? colors.accent : colors.outline} />
      <RowText label={label} help={help} />
    </Touchable>
  );
}

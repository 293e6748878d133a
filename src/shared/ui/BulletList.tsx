import { useTheme } from '@/shared/theme/useTheme';

import { Icon, type IconName } from './Icon';
import { Row, Stack } from './Stack';
import { Text } from './Text';

type Props = { items: readonly string[]; icon?: IconName; color?: string };

export function BulletList({ items, icon, color }: Props) {
  const { colors, textStyle } = useTheme();

  return (
    <Stack role="list" gap="sm">
      {items.map((item) => (
        <Row key={item} role="listitem" align="flex-start">
          <Stack justify="center" style={{ height: textStyle('body').lineHeight }}>
            <Icon name={icon ?? 'ellipse'} size={icon ? 18 : 7} color={color ?? colors.accent} />
          </Stack>
          <Text style={{ flex: 1 }}>{item}</Text>
        </Row>
      ))}
    </Stack>
  );
}

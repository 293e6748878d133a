import { radius, space, tint, type Tone } from '@/shared/theme/tokens';
import { useTheme } from '@/shared/theme/useTheme';

import { Icon, type IconName } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

type Props = { icon: IconName; label: string; tone?: Tone; large?: boolean };

/** A status: always an icon, a word and a colour. */
export function Badge({ icon, label, tone = 'neutral', large }: Props) {
  const { fill, ink } = useTheme().colors.tone[tone];
  const pill = { flexShrink: 1, paddingHorizontal: large ? space.md : space.sm, paddingVertical: space.xs, borderRadius: radius.sm };

  // The outer row keeps the pill as wide as its words, however its parent aligns children.
  return (
    <Row style={{ flexShrink: 1, maxWidth: '100%' }}>
      <Row gap="xs" style={[pill, { backgroundColor: tint(fill) }]}>
        <Icon name={icon} size={large ? 18 : 14} color={ink} />
        <Text variant={large ? 'subheading' : 'captionStrong'} color={ink}>
          {label}
        </Text>
      </Row>
    </Row>
  );
}

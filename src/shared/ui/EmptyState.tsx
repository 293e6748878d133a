import { ActivityIndicator } from 'react-native';

import { radius, space, tint } from '@/shared/theme/tokens';
import { useTheme } from '@/shared/theme/useTheme';
import type { Mode } from '@stillgrass/contract/mode';

import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { ModeGlyph } from './ModeGlyph';
import { Stack } from './Stack';
import { Text } from './Text';

type Props = {
  /** An icon, a mode's own glyph, or a spinner. */
  icon: IconName | Mode | 'loading';
  title: string;
  body?: string;
  action?: { label: string; onPress(): void; icon?: IconName; busy?: boolean };
};

function Emblem({ icon, color }: Pick<Props, 'icon'> & { color: string }) {
  if (icon === 'loading') return <ActivityIndicator aria-hidden size="large" color={color} />;
  if (icon === 'mosquito' || icon === 'tick') return <ModeGlyph mode={icon} size={40} color={color} />;
  return <Icon name={icon} size={36} color={color} />;
}

/** The one frame for "nothing yet", "loading" and "that failed". */
export function EmptyState({ icon, title, body, action }: Props) {
  const { accent } = useTheme().colors;

  return (
    <Stack align="center" justify="center" style={{ flexGrow: 1, paddingVertical: space.xxl, paddingHorizontal: space.sm }}>
      <Stack align="center" justify="center" style={{ width: 72, height: 72, borderRadius: radius.round, backgroundColor: tint(accent) }}>
        <Emblem icon={icon} color={accent} />
      </Stack>
      <Text role="heading" aria-level={2} variant="heading" center>
        {title}
      </Text>
      {body !== undefined && (
        <Text muted center>
          {body}
        </Text>
      )}
      {action && <Button {...action} />}
    </Stack>
  );
}

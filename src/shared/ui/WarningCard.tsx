import type { ReactNode } from 'react';

import { radius, type Tone } from '@/shared/theme/tokens';
import { useTheme } from '@/shared/theme/useTheme';

import { Badge } from './Badge';
import { Card } from './Card';
import type { IconName } from './Icon';
import { Stack } from './Stack';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

type Props = {
  /** The word on the badge. */
  label: string;
  title: string;
  body?: string;
  tone?: Tone;
  icon?: IconName;
  /** For a card that appears in answer to the user: screen readers say it at once. */
  announce?: boolean;
  children?: ReactNode;
};

export function WarningCard({ label, title, body = '', tone = 'high', icon = 'warning', announce, children }: Props) {
  const { colors } = useTheme();
  useAnnouncement(announce && `${title}\n${body}`);

  return (
    <Card
      role={announce ? 'alert' : undefined}
      style={{
        borderRadius: radius.md,
        borderStartWidth: 4,
        borderStartColor: colors.tone[tone].fill,
        boxShadow: `0 4px 12px ${colors.shadow}`,
      }}
    >
      <Stack gap="sm">
        <Badge tone={tone} icon={icon} label={label} />
        <Text role="heading" aria-level={2} variant="heading">
          {title}
        </Text>
        {body !== '' && <Text>{body}</Text>}
      </Stack>
      {children}
    </Card>
  );
}

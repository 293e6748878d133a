import type { ReactNode } from 'react';

import { radius, space, tint, type Tone } from '@/shared/theme/tokens';
import { useTheme } from '@/shared/theme/useTheme';

import { Icon, type IconName } from './Icon';
import { Row, Stack } from './Stack';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

type Props = { text: string; title?: string; tone?: Tone; icon?: IconName; announce?: boolean; children?: ReactNode };

/** A tinted line of news: a banner, a caveat, a failure. Children, such as a button, go under the text. */
export function Notice({ text, title, tone = 'info', icon = 'information-circle', announce, children }: Props) {
  const { fill, ink } = useTheme().colors.tone[tone];
  useAnnouncement(announce && text);

  return (
    <Row
      role={announce ? 'alert' : undefined}
      align="flex-start"
      style={{ padding: space.md, borderRadius: radius.md, backgroundColor: tint(fill) }}
    >
      <Icon name={icon} color={ink} />
      <Stack gap="xs" fill>
        {title !== undefined && <Text variant="bodyStrong">{title}</Text>}
        <Text>{text}</Text>
        {children ? <Stack style={{ marginTop: space.xs }}>{children}</Stack> : null}
      </Stack>
    </Row>
  );
}

/** Draws nothing while there is no error. */
export function ErrorNotice({ text }: { text: string | null | undefined }) {
  return text ? <Notice announce tone="very_high" icon="alert-circle" text={text} /> : null;
}

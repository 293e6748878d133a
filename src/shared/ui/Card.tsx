import type { ReactNode } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';

import { memoise } from '@/shared/domain/memoise';
import { radius, space, type Palette } from '@/shared/theme/tokens';
import { useTheme } from '@/shared/theme/useTheme';

import { Row, Stack } from './Stack';
import { Text } from './Text';

type Props = ViewProps & {
  /** A heading, for a card that is read. */
  title?: string;
  /** A muted heading, for a card whose figures should stand out. */
  caption?: string;
  /** At the end of the heading's line, such as "Updated 5 minutes ago". */
  aside?: ReactNode;
};

const stylesOf = memoise((colors: Palette) =>
  StyleSheet.create({
    surface: {
      padding: space.lg,
      borderRadius: radius.lg,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.card,
      boxShadow: `0 1px 3px ${colors.shadow}`,
    },
    heading: { rowGap: 0 },
  }),
);

export function Card({ title, caption, aside, style, children, ...rest }: Props) {
  const styles = stylesOf(useTheme().colors);

  return (
    <Stack style={[styles.surface, style]} {...rest}>
      {(title ?? caption) !== undefined && (
        <Row wrap justify="space-between" style={styles.heading}>
          <Text role="heading" aria-level={2} variant={title ? 'subheading' : 'caption'} muted={!title}>
            {title ?? caption}
          </Text>
          {typeof aside === 'string' ? (
            <Text variant="caption" muted>
              {aside}
            </Text>
          ) : (
            aside
          )}
        </Row>
      )}
      {children}
    </Stack>
  );
}

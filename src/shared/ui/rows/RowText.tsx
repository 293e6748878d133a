import { StyleSheet } from 'react-native';

import { radius, space, tint } from '@/shared/theme/tokens';
import { useLargeText, useTheme } from '@/shared/theme/useTheme';
import { Icon, type IconName } from '@/shared/ui/Icon';
import { Stack } from '@/shared/ui/Stack';
import { Text } from '@/shared/ui/Text';

export type RowTextProps = { label: string; help?: string; icon?: IconName };

/** The shape that every tappable row shares. Its highlight reaches a little past the text on both sides. */
export const { rowShape } = StyleSheet.create({
  rowShape: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    marginHorizontal: -space.sm,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.md,
  },
} as const);

function RowIcon({ name }: { name: IconName }) {
  const { fill, ink } = useTheme().colors.tone.low;
  if (useLargeText()) return null;

  return (
    <Stack style={{ padding: space.sm, borderRadius: radius.sm, backgroundColor: tint(fill) }}>
      <Icon name={name} color={ink} />
    </Stack>
  );
}

export function RowText({ label, help, icon }: RowTextProps) {
  return (
    <>
      {icon && <RowIcon name={icon} />}
      <Stack gap="none" fill>
        <Text variant="bodyStrong">{label}</Text>
        {help ? (
          <Text variant="caption" muted>
            {help}
          </Text>
        ) : null}
      </Stack>
    </>
  );
}

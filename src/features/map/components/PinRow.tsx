import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import type { Pin } from '@/shared/domain/pin';
import { radius, space, tint } from '@/shared/theme/tokens';
import { useLargeText, useTheme } from '@/shared/theme/useTheme';
import { Icon } from '@/shared/ui/Icon';
import { IconButton } from '@/shared/ui/IconButton';
import { rowShape } from '@/shared/ui/rows/RowText';
import { Row, Stack } from '@/shared/ui/Stack';
import { Text } from '@/shared/ui/Text';
import { Touchable } from '@/shared/ui/Touchable';
import { useAction } from '@/shared/ui/useAction';

import type { PinEntry } from '../pinEntries';
import { KindGlyph } from './KindGlyph';
import { StatusBadge } from './StatusBadge';

type Props = { entry: PinEntry; onCheck(pin: Pin): Promise<void> };

export const PinRow = memo(function PinRow({ entry, onCheck }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const largeText = useLargeText();
  const { pin, countdown } = entry;
  const check = useAction(() => onCheck(pin));
  const { fill, ink } = colors.tone[entry.tone];
  const kind = t(`map.kind.${pin.kind}`);

  return (
    <Row gap="md" style={{ paddingVertical: space.xs, borderTopWidth: 1, borderTopColor: colors.border }}>
      <Touchable onPress={() => router.navigate(`/pins/${pin.id}`)} style={[rowShape, { flex: 1 }]}>
        {!largeText && (
          <Stack style={{ padding: space.sm, borderRadius: radius.round, backgroundColor: tint(fill) }}>
            <KindGlyph kind={pin.kind} size={24} color={ink} />
          </Stack>
        )}
        <Stack gap="xs" fill>
          <Row wrap style={{ rowGap: space.xs }}>
            <Text variant="bodyStrong">{kind}</Text>
            <StatusBadge entry={entry} />
          </Row>
          {pin.notes !== '' && (
            <Text variant="caption" muted numberOfLines={2}>
              {pin.notes}
            </Text>
          )}
        </Stack>
        {!countdown && <Icon name="chevron-forward" size={18} />}
      </Touchable>
      {countdown && (
        <IconButton raised icon="checkmark" color={colors.accent} label={t('map.drawer.emptyOne', { kind })} onPress={check.run} />
      )}
    </Row>
  );
});

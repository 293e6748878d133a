import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { PanResponder, View } from 'react-native';

import { radius, space } from '@/shared/theme/tokens';
import { useTheme } from '@/shared/theme/useTheme';
import { Badge } from '@/shared/ui/Badge';
import { Icon } from '@/shared/ui/Icon';
import { Row } from '@/shared/ui/Stack';
import { Text } from '@/shared/ui/Text';
import { Touchable } from '@/shared/ui/Touchable';
import type { Mode } from '@stillgrass/contract/mode';

type Props = { mode: Mode; pins: number; due: number; isOpen: boolean; onOpenChange(isOpen: boolean): void };

const SWIPE_POINTS = 12;

/** Sums the pins up, and opens or closes their list on a tap or a swipe. */
export function DrawerHandle({ mode, pins, due, isOpen, onOpenChange }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const swipe = useMemo(
    () =>
      PanResponder.create({
        onMoveShouldSetPanResponderCapture: (_event, { dy }) => Math.abs(dy) > SWIPE_POINTS,
        onPanResponderRelease: (_event, { dy }) => onOpenChange(dy < 0),
      }),
    [onOpenChange],
  );

  return (
    <View {...swipe.panHandlers}>
      <Touchable
        aria-expanded={isOpen}
        onPress={() => onOpenChange(!isOpen)}
        style={{ gap: space.sm, paddingHorizontal: space.lg, paddingTop: space.sm, paddingBottom: space.md }}
      >
        <View style={{ alignSelf: 'center', width: 36, height: 4, borderRadius: radius.round, backgroundColor: colors.border }} />
        <Row>
          <Row fill wrap style={{ rowGap: 0 }}>
            <Text variant="subheading">{t(`map.${mode}.title`)}</Text>
            <Text muted>{t('map.drawer.pins', { count: pins })}</Text>
            {due > 0 && <Badge tone="high" icon="time" label={t('map.drawer.due', { due })} />}
          </Row>
          <Icon name={isOpen ? 'chevron-down' : 'chevron-up'} />
        </Row>
      </Touchable>
    </View>
  );
}

import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, type ViewProps } from 'react-native';

import { radius, space, tint } from '@/shared/theme/tokens';
import { useTheme } from '@/shared/theme/useTheme';
import { Icon } from '@/shared/ui/Icon';
import { Row, Stack } from '@/shared/ui/Stack';
import { Text } from '@/shared/ui/Text';
import { Touchable } from '@/shared/ui/Touchable';

const TABS = [
  { route: 'index', label: 'today', icon: 'speedometer' },
  { route: 'map', label: 'map', icon: 'map' },
  { route: 'checklist', label: 'checklist', icon: 'checkbox' },
  { route: 'community', label: 'community', icon: 'people' },
  { route: 'guide', label: 'guide', icon: 'book' },
] as const;

/** On iOS `tablist` and `tab` give VoiceOver no trait. `tabbar` does, and Android throws on it. */
const BAR_ROLE = Platform.select<ViewProps>({ ios: { accessibilityRole: 'tabbar', collapsable: false }, default: { role: 'tablist' } });

type TabProps = (typeof TABS)[number] & { selected: boolean; onOpen(route: string): void };

/** Tabs share the width by the length of their words, so that a long one in any language fits a narrow phone. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { colors } = useTheme();
  const bar = { paddingBottom: insets.bottom, borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.card };

  return (
    <Row {...BAR_ROLE} gap="none" align="stretch" style={bar}>
      {TABS.map((tab) => (
        <Tab key={tab.route} {...tab} selected={state.routes[state.index]?.name === tab.route} onOpen={navigation.navigate} />
      ))}
    </Row>
  );
}

const Tab = memo(function Tab({ route, label, icon, selected, onOpen }: TabProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const ink = selected ? colors.tone.low.ink : colors.muted;

  return (
    <Touchable
      role="tab"
      aria-selected={selected}
      onPress={() => onOpen(route)}
      style={{ flexGrow: 1, alignItems: 'center', gap: 2, paddingVertical: space.sm }}
    >
      <Stack
        style={{
          paddingHorizontal: space.md,
          paddingVertical: 2,
          borderRadius: radius.md,
          backgroundColor: selected ? tint(colors.accent) : colors.card,
        }}
      >
        <Icon name={selected ? icon : `${icon}-outline`} size={22} color={ink} />
      </Stack>
      <Text variant="tab" color={ink} allowFontScaling={false}>
        {t(`common.tabs.${label}`)}
      </Text>
    </Touchable>
  );
});

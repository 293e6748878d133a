import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { updateSettings, useMode } from '@/shared/state/settings';
import { space } from '@/shared/theme/tokens';
import { useLargeText, useTheme } from '@/shared/theme/useTheme';
import { ModeSwitch } from '@/shared/ui/choices/ModeSwitch';
import { IconButton } from '@/shared/ui/IconButton';
import { Logo } from '@/shared/ui/Logo';
import { Row, Stack } from '@/shared/ui/Stack';

const ROOM_FOR_LOGO = 360;

/** One header stands above all five tabs. */
export const TabHeader = memo(function TabHeader() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const mode = useMode();
  const largeText = useLargeText();
  const { width } = useWindowDimensions();
  const paddingTop = useSafeAreaInsets().top + space.sm;

  return (
    <Row gap="md" style={{ paddingTop, paddingBottom: space.sm, paddingHorizontal: space.lg, backgroundColor: colors.page }}>
      {width >= ROOM_FOR_LOGO && !largeText && <Logo size={40} />}
      <Stack fill>
        <ModeSwitch value={mode} onChange={(chosen) => updateSettings({ mode: chosen })} />
      </Stack>
      <IconButton raised icon="settings-outline" label={t('common.settings')} onPress={() => router.navigate('/settings')} />
    </Row>
  );
});

import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { updateSettings, useMode } from '@/shared/state/settings';
import { space } from '@/shared/theme/tokens';
import { useLargeText, useTheme } from '@/shared/theme/useTheme';

import { IconButton } from './IconButton';
import { Logo } from './Logo';
import { ModeSwitch } from './ModeSwitch';
import { PageBody, type PageBodyProps } from './PageBody';
import { Row, Stack } from './Stack';
import { Text } from './Text';

type TitleProps = { title: string; subtitle?: string };

const ROOM_FOR_LOGO = 360;

/** The frame of a tab. A tab that scrolls by itself leaves `title` out and puts a `PageTitle` in its list. */
export function TabScreen({ title, subtitle, children, ...body }: PageBodyProps & Partial<TitleProps>) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();

  return (
    <View style={{ flex: 1, paddingTop: insets.top, backgroundColor: colors.page }}>
      <TabHeader />
      <PageBody {...body}>
        {title !== undefined && <PageTitle title={title} subtitle={subtitle} />}
        {children}
      </PageBody>
    </View>
  );
}

function TabHeader() {
  const { t } = useTranslation();
  const mode = useMode();
  const largeText = useLargeText();
  const { width } = useWindowDimensions();

  return (
    <Row gap="md" style={{ paddingHorizontal: space.lg, paddingVertical: space.sm }}>
      {width >= ROOM_FOR_LOGO && !largeText && <Logo size={40} />}
      <Stack fill>
        <ModeSwitch value={mode} onChange={(chosen) => updateSettings({ mode: chosen })} />
      </Stack>
      <IconButton raised icon="settings-outline" label={t('common.settings')} onPress={() => router.navigate('/settings')} />
    </Row>
  );
}

export function PageTitle({ title, subtitle }: TitleProps) {
  return (
    <Stack gap="none">
      <Text role="heading" variant="title">
        {title}
      </Text>
      {subtitle !== undefined && <Text muted>{subtitle}</Text>}
    </Stack>
  );
}

import { StatusBar } from 'expo-status-bar';
import { useMemo, type PropsWithChildren } from 'react';
import { useColorScheme } from 'react-native';
// Paper's Babel plugin can't place MD3LightTheme or MD3DarkTheme, so importing either would bundle every component.
import { DefaultTheme, PaperProvider } from 'react-native-paper';

import { useSettings } from '@/shared/state/settings';

import { createTheme, type Theme } from './theme';
import { ThemeContext } from './useTheme';

function paperThemeOf({ dark, colors }: Theme) {
  // Paper sets its own animation scale, to zero when the phone asks for reduced motion.
  const { animation, ...base } = DefaultTheme;
  return {
    ...base,
    dark,
    colors: {
      ...base.colors,
      primary: colors.accent,
      onPrimary: colors.onAccent,
      background: colors.card,
      surface: colors.card,
      onSurface: colors.text,
      onSurfaceVariant: colors.muted,
      onSurfaceDisabled: colors.outline,
      outline: colors.outline,
      outlineVariant: colors.border,
      error: colors.tone.very_high.ink,
      backdrop: colors.scrim,
      inverseSurface: colors.text,
      inverseOnSurface: colors.card,
    },
  };
}

export function AppThemeProvider({ children }: PropsWithChildren) {
  const systemScheme = useColorScheme();
  const dark = useSettings(({ theme }) => (theme === 'system' ? systemScheme : theme) === 'dark');
  const locale = useSettings((settings) => settings.locale);
  const textSize = useSettings((settings) => settings.textSize);

  const { theme, paper } = useMemo(() => {
    const theme = createTheme(dark, locale, textSize);
    return { theme, paper: paperThemeOf(theme) };
  }, [dark, locale, textSize]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style={dark ? 'light' : 'dark'} />
      <PaperProvider theme={paper}>{children}</PaperProvider>
    </ThemeContext>
  );
}

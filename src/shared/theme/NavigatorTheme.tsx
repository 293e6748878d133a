import { DefaultTheme, LocaleProvider, ThemeProvider } from 'expo-router';
import { useMemo, type PropsWithChildren } from 'react';

import { useTheme } from './useTheme';

/** It belongs in the root layout: the router's own root hides any theme and direction from above it. */
export function NavigatorTheme({ children }: PropsWithChildren) {
  const { dark, colors, direction } = useTheme();
  const theme = useMemo(() => {
    const { accent, page, card, text, border } = colors;
    return { ...DefaultTheme, dark, colors: { primary: accent, notification: accent, background: page, card, text, border } };
  }, [dark, colors]);

  return (
    <ThemeProvider value={theme}>
      <LocaleProvider direction={direction}>{children}</LocaleProvider>
    </ThemeProvider>
  );
}

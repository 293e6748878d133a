import { createContext, use } from 'react';
import { useWindowDimensions } from 'react-native';

import { createTheme, type Theme } from './theme';

export const ThemeContext = createContext(createTheme(false, 'en', 'normal'));

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Whether text is so large, by the app's setting and the phone's together, that rows should stack. */
export function useLargeText(): boolean {
  return useTheme().textScale * useWindowDimensions().fontScale > 1.3;
}

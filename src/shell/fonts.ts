// By weight: a font package's root would bundle all of its files, 11 MB of them.
import { NotoSans_400Regular } from '@expo-google-fonts/noto-sans/400Regular';
import { NotoSans_600SemiBold } from '@expo-google-fonts/noto-sans/600SemiBold';
import { SpaceGrotesk_700Bold } from '@expo-google-fonts/space-grotesk/700Bold';
import { loadAsync } from 'expo-font';

import { fonts } from '@/shared/theme/tokens';

/** It never fails: the system font is better than no app. */
export function loadFonts(): Promise<void> {
  return loadAsync({
    [fonts.heading]: SpaceGrotesk_700Bold,
    [fonts.text]: NotoSans_400Regular,
    [fonts.strong]: NotoSans_600SemiBold,
  }).catch(console.warn);
}

// By weight: a font package's root would bundle all of its files.
import { SpaceGrotesk_700Bold } from '@expo-google-fonts/space-grotesk/700Bold';
import { loadAsync } from 'expo-font';

import { fonts } from '@/shared/theme/tokens';

/** It never fails: the system font is better than no app. */
export function loadFonts(): Promise<void> {
  return loadAsync({
    [fonts.heading]: SpaceGrotesk_700Bold,
    [fonts.text]: require('@assets/fonts/NotoSans_400Regular.ttf'),
    [fonts.strong]: require('@assets/fonts/NotoSans_600SemiBold.ttf'),
    // Left to itself, each icon of the first screen would be drawn blank, and again once it had loaded this.
    Ionicons: require('@react-native-vector-icons/ionicons/fonts/Ionicons.ttf'),
  }).catch(console.warn);
}

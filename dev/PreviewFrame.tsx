import { useEffect, useState, type PropsWithChildren } from 'react';
import { Text, View } from 'react-native';

import { directionOf } from '@/shared/i18n/languages';
import { useSettings } from '@/shared/state/settings';
import { palettes } from '@/shared/theme/tokens';

const PHONE_WIDTH = 430;
const sampleWeather = process.env.EXPO_PUBLIC_SAMPLE_WEATHER;

/** In a browser only one tab can hold the SQLite file. A second one waits its turn. */
function useTabTurn() {
  const [turn, setTurn] = useState<'asking' | 'waiting' | 'ours'>('asking');

  useEffect(() => {
    const slow = setTimeout(() => setTurn('waiting'), 1500);
    navigator.locks.request('stillgrass-preview', () => {
      clearTimeout(slow);
      setTurn('ours');
      return new Promise(() => {});
    });
  }, []);

  return turn;
}

function Strip({ children }: PropsWithChildren) {
  return <Text style={{ padding: 2, fontSize: 11, textAlign: 'center', color: palettes.dark.text }}>{children}</Text>;
}

/** Shows the app at the width of a phone, and says when its weather is made up. */
export function PreviewFrame({ children }: PropsWithChildren) {
  const locale = useSettings((settings) => settings.locale);
  const turn = useTabTurn();
  // react-native-web mirrors by these two props, which React Native's types don't list.
  const language = { lang: locale, dir: directionOf(locale) };

  return (
    <View style={{ flex: 1, alignItems: 'center', backgroundColor: palettes.dark.border }}>
      {sampleWeather && <Strip>Preview with sample weather ({sampleWeather}), not a real forecast</Strip>}
      {turn === 'waiting' && <Strip>Stillgrass is open in another tab. Close that one, and it will start here.</Strip>}
      <View {...language} style={{ flex: 1, width: '100%', maxWidth: PHONE_WIDTH, overflow: 'hidden' }}>
        {turn === 'ours' && children}
      </View>
    </View>
  );
}

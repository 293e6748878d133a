import { router, useNavigation } from 'expo-router';
import { useMemo } from 'react';

/** The ways out of a screen. Once it is left they do nothing, so a second tap or a save that ends late can't close the screen behind it. */
export function useExits() {
  const navigation = useNavigation();

  return useMemo(() => {
    function leave(go: () => void) {
      if (navigation.isFocused()) go();
    }

    return {
      // A screen opened by a link may have nothing behind it.
      goBack: () => leave(() => (navigation.canGoBack() ? navigation.goBack() : router.replace('/'))),
      replaceWith: (href: string) => leave(() => router.replace(href)),
      dismissTo: (href: string) => leave(() => router.dismissTo(href)),
    };
  }, [navigation]);
}

import { Stack } from 'expo-router';

import { WelcomeScreen } from '@/features/welcome/WelcomeScreen';
import { useHasHome } from '@/shared/queries/home';
import { NavigatorTheme } from '@/shared/theme/NavigatorTheme';
import { DialogHost } from '@/shared/ui/dialogs/DialogHost';
import { Deferred } from '@/shared/ui/page/Deferred';

import { Jobs } from './jobs/Jobs';
import { ToastBar } from './ToastBar';
import { useDeviceSignals } from './useDeviceSignals';

/** On iOS 26 a swipe anywhere would go back, and so would dragging a map. The swipe from the edge stays. */
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

/** First launch stands in for the whole stack, so no link can reach a screen that needs a home before there is one. */
export function RootNavigator() {
  const hasHome = useHasHome();
  useDeviceSignals();

  return (
    <NavigatorTheme>
      <DialogHost>
        {hasHome ? <Stack screenOptions={SCREEN_OPTIONS} /> : <WelcomeScreen />}
        {hasHome && (
          <Deferred>
            <Jobs />
          </Deferred>
        )}
        <ToastBar />
      </DialogHost>
    </NavigatorTheme>
  );
}

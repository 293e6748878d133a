import { useIsFocused } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import { useState, type PropsWithChildren } from 'react';

import { TabModeContext, useMode } from '@/shared/state/settings';

import { TabBar } from './TabBar';
import { TabHeader } from './TabHeader';

export function TabNavigator() {
  return (
    <>
      <TabHeader />
      <Tabs
        tabBar={(props) => <TabBar {...props} />}
        screenLayout={({ children }) => <TabMode>{children}</TabMode>}
        screenOptions={{ headerShown: false }}
      />
    </>
  );
}

/** A mode switch changes nearly all of a tab, so only the one in view follows it. The others catch up as they are shown. */
function TabMode({ children }: PropsWithChildren) {
  const mode = useMode();
  const [shown, setShown] = useState(mode);
  if (useIsFocused() && shown !== mode) setShown(mode);
  return <TabModeContext value={shown}>{children}</TabModeContext>;
}

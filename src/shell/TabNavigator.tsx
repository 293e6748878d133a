import { useIsFocused } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import { startTransition, useEffect, useState, type PropsWithChildren } from 'react';

import { TabModeContext, useMode } from '@/shared/state/settings';

import { TabBar } from './TabBar';
import { TabHeader } from './TabHeader';

const PAUSE_MS = 500;

/** Leaves the screen in view time to finish drawing, and then gives way to any tap. Returns the way to call it off. */
function whileUserReads(update: () => void): () => void {
  const timer = setTimeout(() => startTransition(update), PAUSE_MS);
  return () => clearTimeout(timer);
}

/** The app starts with one tab, and has the others ready by the time that they are tapped. */
export function TabNavigator() {
  const [lazy, setLazy] = useState(true);
  useEffect(() => whileUserReads(() => setLazy(false)), []);

  return (
    <>
      <TabHeader />
      <Tabs
        tabBar={(props) => <TabBar {...props} />}
        screenLayout={({ children }) => <TabMode>{children}</TabMode>}
        screenOptions={{ headerShown: false, lazy }}
      />
    </>
  );
}

/** A mode switch changes nearly all of a tab, so only the one in view follows it at once. */
function TabMode({ children }: PropsWithChildren) {
  const mode = useMode();
  const isFocused = useIsFocused();
  const [shown, setShown] = useState(mode);
  if (isFocused && shown !== mode) setShown(mode);
  useEffect(() => (shown === mode ? undefined : whileUserReads(() => setShown(mode))), [shown, mode]);
  return <TabModeContext value={shown}>{children}</TabModeContext>;
}

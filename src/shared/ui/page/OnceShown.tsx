import { useState, type PropsWithChildren } from 'react';

import { useIsInFront } from './useIsInFront';

/** Tabs are drawn before they are opened. This holds back what would cost the user data, until its screen has been in view. */
export function OnceShown({ children }: PropsWithChildren) {
  const [wasShown, setShown] = useState(false);
  if (useIsInFront() && !wasShown) setShown(true);
  return wasShown && children;
}

import { router } from 'expo-router';
import { useEffect } from 'react';

/** Leaves at once for a screen that may lie beneath already. The router's `Redirect` would stack a second copy on it. */
export function ReturnTo({ href }: { href: string }) {
  useEffect(() => router.dismissTo(href), [href]);
  return null;
}

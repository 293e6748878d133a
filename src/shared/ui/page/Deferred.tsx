import { useDeferredValue, type PropsWithChildren } from 'react';

/** Draws its children, and each change to them, just after the rest of the screen is shown. For what is costly and can wait a frame. */
export function Deferred({ children }: PropsWithChildren) {
  return useDeferredValue(children, null);
}

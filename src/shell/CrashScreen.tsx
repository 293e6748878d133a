import type { ErrorBoundaryProps } from 'expo-router';

import { Trouble } from './Trouble';

/** The error has unmounted the stack, so a retry starts it afresh on Today. */
export function CrashScreen({ retry }: ErrorBoundaryProps) {
  return <Trouble kind="crash" onRecover={retry} />;
}

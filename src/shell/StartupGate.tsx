import { QueryClientProvider } from '@tanstack/react-query';
import { hide as hideSplash } from 'expo-splash-screen';
import { useEffect, useMemo, useState, type PropsWithChildren } from 'react';

import { useServices } from '@/shared/services/services';
import { LocalDataContext } from '@/shared/storage/localData';

import type { BundledFiles } from './bundledFiles';
import { startUp, type StartedApp } from './startUp';
import { Trouble } from './Trouble';

/** `wipe` is an app whose data must go before the next one starts. */
type Phase = { name: 'starting' | 'failed'; wipe?: StartedApp } | { name: 'running'; app: StartedApp };

/** Draws its children only while local data is open. A wipe passes through here, so no screen is left to write anything back. */
export function StartupGate({ files, children }: PropsWithChildren<{ files: BundledFiles }>) {
  const services = useServices();
  const [phase, setPhase] = useState<Phase>({ name: 'starting' });

  useEffect(() => {
    if (phase.name !== 'starting') return hideSplash();

    Promise.resolve(phase.wipe?.wipe())
      .then(() => startUp(services, files))
      .then((app) => setPhase({ name: 'running', app }))
      .catch((error: unknown) => {
        console.warn(error);
        setPhase({ ...phase, name: 'failed' });
      });
  }, [phase, services, files]);

  const localData = useMemo(
    () => (phase.name === 'running' ? { database: phase.app.database, wipe: () => setPhase({ name: 'starting', wipe: phase.app }) } : null),
    [phase],
  );

  if (phase.name === 'failed')
    return <Trouble kind={phase.wipe ? 'wipe' : 'start'} onRecover={() => setPhase({ ...phase, name: 'starting' })} />;
  if (phase.name !== 'running') return null;

  return (
    <LocalDataContext value={localData}>
      <QueryClientProvider client={phase.app.queryClient}>{children}</QueryClientProvider>
    </LocalDataContext>
  );
}

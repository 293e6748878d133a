import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ComponentType } from 'react';

import { FormatProvider } from '@/shared/i18n/useFormat';
import { ServicesContext, type Services } from '@/shared/services/services';
import { AppThemeProvider } from '@/shared/theme/AppThemeProvider';

import type { BundledFiles } from './bundledFiles';
import { StartupGate } from './StartupGate';

/** The whole app, on the services that an entry hands in. */
export function createApp(files: BundledFiles, services: Services): ComponentType {
  preventAutoHideAsync();

  return function Stillgrass() {
    return (
      <ServicesContext value={services}>
        <AppThemeProvider>
          <StartupGate files={files}>
            <FormatProvider>
              <ExpoRoot context={files.routes} />
            </FormatProvider>
          </StartupGate>
        </AppThemeProvider>
      </ServicesContext>
    );
  };
}

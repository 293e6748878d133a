import NetInfo from '@react-native-community/netinfo';
import { randomUUID } from 'expo-crypto';
import { openSettings, openURL } from 'expo-linking';
import { getCalendars, getLocales } from 'expo-localization';

import type { System } from '@/shared/services/system';

import { clearDeviceCaches } from './caches';
import { applyDeviceDirection } from './direction';

// Left alone, NetInfo probes a Google address every minute on iOS.
NetInfo.configure({ reachabilityShouldRun: () => false });

const MONDAY = 2;

export const deviceSystem: System = {
  newId: randomUUID,
  readRegionalSettings() {
    const locales = getLocales();
    const [calendar] = getCalendars();
    return {
      languageTags: locales.map(({ languageTag }) => languageTag),
      regionCode: locales[0].regionCode,
      usesFahrenheit: locales[0].temperatureUnit === 'fahrenheit',
      // The system counts Sunday as 1.
      firstWeekday: (calendar.firstWeekday ?? MONDAY) - 1,
      uses24HourClock: calendar.uses24hourClock,
    };
  },
  watchConnection: (listener) => NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
  async openLink(url) {
    await openURL(url);
  },
  openSettings,
  clearCaches: clearDeviceCaches,
  applyDirection: applyDeviceDirection,
};

import { randomUUID } from 'node:crypto';

import type { Services } from '@/shared/services/services';

import { createMemoryCommunityApi } from './fakes/communityApi';
import { createFakeMapFrame } from './fakes/mapFrame';
import { createFakeMicrophone } from './fakes/microphone';
import { createFakeNotifier } from './fakes/notifier';
import { createFakePhotos } from './fakes/photos';
import { createFixedWeatherSource } from './fakes/weatherSource';
import { openTestSqlite } from './sqlite';

/** In Accra, where the fixed weather is. */
export const HOME = { lat: 5.604, lon: -0.187 };

function createFakeSystem() {
  let reportConnection = (_online: boolean) => {};
  return {
    newId: () => randomUUID(),
    readRegionalSettings: jest.fn(() => ({
      languageTags: ['en-GB'],
      regionCode: 'GB',
      usesFahrenheit: false,
      firstWeekday: 1,
      uses24HourClock: true,
    })),
    watchConnection(listener) {
      reportConnection = listener;
      listener(true);
      return () => {};
    },
    setOnline: (online: boolean) => reportConnection(online),
    openLink: jest.fn(async () => {}),
    openSettings: jest.fn(async () => {}),
    clearCaches: jest.fn(async () => {}),
    applyDirection: jest.fn(async () => {}),
  };
}

/** One phone: real SQLite, and fakes that a test can steer and inspect. */
export async function createTestServices() {
  const sqlite = await openTestSqlite();
  const map = createFakeMapFrame();
  const services = {
    serverUrl: 'https://api.stillgrass.example',
    weather: createFixedWeatherSource(),
    config: {
      fetchConfig: jest.fn(async () => ({
        tileUrl: 'https://tiles.example/{z}/{x}/{y}.png',
        weatherCredit: 'Fixed weather',
        contact: null,
      })),
    },
    community: createMemoryCommunityApi(),
    openSqlite: jest.fn(async () => sqlite),
    locator: {
      isSwitchedOn: jest.fn(async () => true),
      isAllowed: jest.fn(async () => true),
      askPermission: jest.fn(async () => true),
      findPosition: jest.fn(async () => HOME),
    },
    geocoder: { findLocality: jest.fn(async () => ({ name: 'Accra', countryCode: 'GH' })), search: jest.fn(async () => []) },
    notifier: createFakeNotifier(),
    photos: createFakePhotos(),
    microphone: createFakeMicrophone(),
    MapFrame: map.MapFrame,
    system: createFakeSystem(),
  } satisfies Services;
  return { ...services, sqlite, map };
}

export type TestServices = Awaited<ReturnType<typeof createTestServices>>;

import { createContext, use, type ComponentType } from 'react';

import type { CommunityApi } from './communityApi';
import type { ConfigSource } from './configSource';
import type { Geocoder, Locator } from './location';
import type { MapFrameProps } from './mapFrame';
import type { Microphone } from './microphone';
import type { Notifier } from './notifier';
import type { Photos } from './photos';
import type { SqliteConnection } from './sqlite';
import type { System } from './system';
import type { WeatherSource } from './weatherSource';

/** Everything that the app needs from outside itself. An entry hands it in. */
export type Services = {
  serverUrl: string;
  weather: WeatherSource;
  config: ConfigSource;
  community: CommunityApi;
  openSqlite(): Promise<SqliteConnection>;
  locator: Locator;
  geocoder: Geocoder;
  notifier: Notifier;
  photos: Photos;
  microphone: Microphone;
  MapFrame: ComponentType<MapFrameProps>;
  system: System;
};

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('Services are handed out by createApp');
  return services;
}

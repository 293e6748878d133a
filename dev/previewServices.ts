import { createServerServices } from '@/device/http/serverServices';
import { deviceLocator } from '@/device/location';
import { openDeviceSqlite } from '@/device/sqlite';
import type { Services } from '@/shared/services/services';

import { previewGeocoder } from './standIns/geocoder';
import { IframeMapFrame } from './standIns/IframeMapFrame';
import { previewMicrophone } from './standIns/microphone';
import { previewNotifier } from './standIns/notifier';
import { previewPhotos } from './standIns/photos';
import { previewSystem } from './standIns/system';

/** The real services where a browser can run them, and stand-ins for the rest. */
export const previewServices: Services = {
  // An exported preview is served by the dev server itself.
  ...createServerServices(process.env.EXPO_PUBLIC_API_URL ?? location.origin),
  openSqlite: openDeviceSqlite,
  locator: deviceLocator,
  geocoder: previewGeocoder,
  notifier: previewNotifier,
  photos: previewPhotos,
  microphone: previewMicrophone,
  MapFrame: IframeMapFrame,
  system: previewSystem,
};

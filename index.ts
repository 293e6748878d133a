import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { createServerServices } from '@/device/http/serverServices';
import { deviceGeocoder, deviceLocator } from '@/device/location';
import { deviceMicrophone } from '@/device/microphone';
import { deviceNotifier } from '@/device/notifier';
import { devicePhotos } from '@/device/photos';
import { openDeviceSqlite } from '@/device/sqlite';
import { deviceSystem } from '@/device/system';
import { WebViewMapFrame } from '@/device/WebViewMapFrame';
import { bundledFiles } from '@/shell/bundledFiles';
import { createApp } from '@/shell/createApp';

const serverUrl = process.env.EXPO_PUBLIC_API_URL;
if (!serverUrl) throw new Error("Set EXPO_PUBLIC_API_URL to the server's address, then bundle the app again.");

const App = createApp(bundledFiles, {
  ...createServerServices(serverUrl),
  openSqlite: openDeviceSqlite,
  locator: deviceLocator,
  geocoder: deviceGeocoder,
  notifier: deviceNotifier,
  photos: devicePhotos,
  microphone: deviceMicrophone,
  MapFrame: WebViewMapFrame,
  system: deviceSystem,
});

registerRootComponent(App);

import { z } from 'zod';

/** Everything that the app may ask of a phone, and what for. */
const INTENDED = {
  'android.permission.INTERNET': 'weather, posts and tiles',
  'android.permission.ACCESS_NETWORK_STATE': 'knowing when the phone is offline',
  'android.permission.ACCESS_WIFI_STATE': 'knowing when the phone is offline',
  'android.permission.ACCESS_COARSE_LOCATION': 'home',
  'android.permission.ACCESS_FINE_LOCATION': 'a pin where the user stands',
  'android.permission.CAMERA': 'photos of sightings',
  'android.permission.READ_EXTERNAL_STORAGE': 'the gallery, up to Android 12',
  'android.permission.WRITE_EXTERNAL_STORAGE': 'the camera, up to Android 9',
  'android.permission.RECORD_AUDIO': 'Listen',
  'android.permission.MODIFY_AUDIO_SETTINGS': 'Listen',
  'android.permission.POST_NOTIFICATIONS': 'reminders',
  'android.permission.RECEIVE_BOOT_COMPLETED': 'reminders after a reboot',
  'android.permission.VIBRATE': 'reminders',
  NSLocationWhenInUseUsageDescription: 'home and pins',
  NSCameraUsageDescription: 'photos of sightings',
  NSPhotoLibraryUsageDescription: 'photos of sightings',
  NSMicrophoneUsageDescription: 'Listen',
};

const elements = z.array(z.object({ $: z.record(z.string(), z.string()) }));
const plist = z.record(z.string(), z.unknown());
const introspectionSchema = z.object({
  _internal: z.object({
    modResults: z.object({
      android: z.object({ manifest: z.object({ manifest: z.object({ 'uses-permission': elements, application: elements }) }) }),
      ios: z.object({ infoPlist: plist, entitlements: plist }),
    }),
  }),
});

/** `introspection` is the output of `expo config --type introspect`. Android merges the libraries' own manifests into it at build time. */
export function findPermissionFaults(introspection: unknown, libraryManifests: string[]): string[] {
  const { android, ios } = introspectionSchema.parse(introspection)._internal.modResults;
  const { 'uses-permission': declared, application } = android.manifest.manifest;

  const blocked = declared.filter(({ $ }) => $['tools:node'] === 'remove').map(({ $ }) => $['android:name']);
  const asked = [
    ...declared.map(({ $ }) => $['android:name']),
    ...libraryManifests.flatMap((xml) => [...xml.matchAll(/<uses-permission[^>]*?android:name="([^"]+)"/g)].map(([, name]) => name)),
    ...Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription') || key === 'UIBackgroundModes'),
    ...Object.keys(ios.entitlements),
  ].filter((name): name is string => !blocked.includes(name));

  return [
    ...[...new Set(asked)].filter((name) => !(name in INTENDED)).map((name) => `${name} is asked for but not intended`),
    ...Object.entries(INTENDED).flatMap(([name, purpose]) => (asked.includes(name) ? [] : `${name} is missing, and needed for ${purpose}`)),
    ...(application[0]?.$['android:allowBackup'] === 'false' ? [] : ['Android backup is on']),
  ];
}

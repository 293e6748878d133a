// Lets this file import the project's TypeScript.
import 'tsx/cjs';

import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { ConfigContext, ExpoConfig } from 'expo/config';
import { withEntitlementsPlist } from 'expo/config-plugins';

import { LOCALES, type Locale } from '@stillgrass/contract/locales';

import type english from './src/shared/i18n/locales/en/permissions.json';
import { palettes } from './src/shared/theme/tokens';

const APP_ID = 'app.stillgrass';
const brand = (name: string) => `./assets/brand/${name}.png`;

export default function appConfig({ projectRoot, config }: ConfigContext): ExpoConfig {
  const reasonsIn = (locale: Locale): typeof english =>
    JSON.parse(readFileSync(path.join(projectRoot, 'src/shared/i18n/locales', locale, 'permissions.json'), 'utf8'));
  const reasons = reasonsIn('en');

  return withoutPush({
    name: 'Stillgrass',
    slug: 'stillgrass',
    scheme: 'stillgrass',
    version: config.version,
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: brand('icon'),
    locales: Object.fromEntries(LOCALES.map((locale) => [iosLocale(locale), { ios: iosPrompts(reasonsIn(locale)) }])),
    ios: { bundleIdentifier: APP_ID, config: { usesNonExemptEncryption: false }, infoPlist: { CFBundleAllowMixedLocalizations: true } },
    android: {
      package: APP_ID,
      // Otherwise bites and home would go to a cloud backup.
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: brand('adaptive-icon'),
        monochromeImage: brand('monochrome-icon'),
        backgroundColor: palettes.light.accent,
      },
      blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
    },
    plugins: [
      ['expo-router', { sitemap: false }],
      [
        'expo-splash-screen',
        { image: brand('splash'), imageWidth: 128, backgroundColor: palettes.light.page, dark: { backgroundColor: palettes.dark.page } },
      ],
      // `supportsRTL` and `forcesRTL` stay unset: on iOS they undo a language chosen in the app.
      ['expo-localization', { supportedLocales: { ios: LOCALES.map(iosLocale), android: LOCALES } }],
      [
        'expo-location',
        {
          locationWhenInUsePermission: reasons.location,
          locationAlwaysPermission: false,
          locationAlwaysAndWhenInUsePermission: false,
          motionUsagePermission: false,
        },
      ],
      ['expo-notifications', { icon: brand('notification-icon'), color: palettes.light.accent }],
      // `microphonePermission: false` here would take the microphone from Listen too.
      [
        'expo-image-picker',
        { cameraPermission: reasons.camera, photosPermission: reasons.photos, microphonePermission: reasons.microphone },
      ],
      ['expo-audio', { microphonePermission: reasons.microphone, enableBackgroundPlayback: false }],
    ],
  });
}

/** expo-notifications always claims Apple's push entitlement. Our reminders are local, and a free Apple account can't sign with it. */
function withoutPush(config: ExpoConfig): ExpoConfig {
  return withEntitlementsPlist(config, (entitled) => {
    delete entitled.modResults['aps-environment'];
    return entitled;
  });
}

function iosLocale(locale: Locale) {
  return locale === 'zh' ? 'zh-Hans' : locale;
}

function iosPrompts({ location, camera, photos, microphone }: typeof english) {
  return {
    NSLocationWhenInUseUsageDescription: location,
    NSCameraUsageDescription: camera,
    NSPhotoLibraryUsageDescription: photos,
    NSMicrophoneUsageDescription: microphone,
  };
}

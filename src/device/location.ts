import * as Location from 'expo-location';

import type { Geocoder, Locator } from '@/shared/services/location';
import type { Point } from '@stillgrass/contract/point';

const FIX_LIMIT_MS = 10_000;
const LOCALITY_LIMIT_MS = 4_000;
const SEARCH_LIMIT_MS = 10_000;
const LAST_FIX_LIMIT_MS = 1_000;
const LAST_FIX_MAX_AGE_MS = 60_000;
const ROUGH_METRES = 200;

/** The system's position and geocoder calls may never settle. */
function within<Result>(limitMs: number, call: Promise<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error(`No answer in ${limitMs} ms`)), limitMs);
    call.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

const toPoint = ({ latitude, longitude }: { latitude: number; longitude: number }): Point => ({ lat: latitude, lon: longitude });

export const deviceLocator: Locator = {
  async isSwitchedOn({ ask }) {
    // It rejects when the user declines.
    if (ask && !(await Location.hasServicesEnabledAsync())) await Location.enableNetworkProviderAsync().catch(() => {});
    return Location.hasServicesEnabledAsync();
  },
  isAllowed: async () => (await Location.getForegroundPermissionsAsync()).status === 'granted',
  askPermission: async () => (await Location.requestForegroundPermissionsAsync()).status === 'granted',
  async findPosition() {
    // High accuracy uses the satellites, which a trail with no signal still has. Android's own "turn on" dialog would ask at every call.
    const fix = Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High, mayShowUserSettingsDialog: false });
    const position = await within(FIX_LIMIT_MS, fix)
      // Indoors or with a cold GPS the system holds out for the satellites, though it may have a lesser fix already.
      .catch(() => within(LAST_FIX_LIMIT_MS, Location.getLastKnownPositionAsync({ maxAge: LAST_FIX_MAX_AGE_MS })))
      .catch(() => null);
    return position && { ...toPoint(position.coords), isRough: (position.coords.accuracy ?? 0) > ROUGH_METRES };
  },
};

export const deviceGeocoder: Geocoder = {
  async findLocality({ lat, lon }) {
    const [address] = await within(LOCALITY_LIMIT_MS, Location.reverseGeocodeAsync({ latitude: lat, longitude: lon }));
    return address?.city && address.isoCountryCode ? { name: address.city, countryCode: address.isoCountryCode } : null;
  },
  search: async (name) => (await within(SEARCH_LIMIT_MS, Location.geocodeAsync(name))).map(toPoint),
};

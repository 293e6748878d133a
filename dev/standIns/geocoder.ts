import { metresBetween } from '@/shared/domain/distance';
import type { Geocoder } from '@/shared/services/location';

const TOWN_RADIUS_M = 15_000;

const TOWNS = [
  { name: 'Accra', countryCode: 'GH', lat: 5.604, lon: -0.187 },
  { name: 'Ankara', countryCode: 'TR', lat: 39.933, lon: 32.86 },
  { name: 'Auckland', countryCode: 'NZ', lat: -36.849, lon: 174.763 },
  { name: 'Berlin', countryCode: 'DE', lat: 52.52, lon: 13.405 },
  { name: 'Cairo', countryCode: 'EG', lat: 30.044, lon: 31.236 },
  { name: 'Dhaka', countryCode: 'BD', lat: 23.81, lon: 90.413 },
  { name: 'Garmisch-Partenkirchen', countryCode: 'DE', lat: 47.492, lon: 11.095 },
  { name: 'İzmir', countryCode: 'TR', lat: 38.424, lon: 27.143 },
  { name: 'Jakarta', countryCode: 'ID', lat: -6.209, lon: 106.846 },
  { name: 'Kochi', countryCode: 'IN', lat: 9.931, lon: 76.267 },
  { name: 'London', countryCode: 'GB', lat: 51.507, lon: -0.128 },
  { name: 'Los Angeles', countryCode: 'US', lat: 34.052, lon: -118.244 },
  { name: 'Miami', countryCode: 'US', lat: 25.762, lon: -80.192 },
  { name: 'Munich', countryCode: 'DE', lat: 48.137, lon: 11.576 },
  { name: 'Recife', countryCode: 'BR', lat: -8.048, lon: -34.877 },
  { name: 'Tokat', countryCode: 'TR', lat: 40.314, lon: 36.554 },
  { name: 'Tokyo', countryCode: 'JP', lat: 35.676, lon: 139.65 },
];

const sameLetters = new Intl.Collator('en', { sensitivity: 'base' });

function requireNetwork() {
  if (!navigator.onLine) throw new Error("Like a phone's geocoder, this one needs a network");
}

/** A browser has no geocoder. This one knows a few towns. */
export const previewGeocoder: Geocoder = {
  async findLocality(point) {
    requireNetwork();
    return TOWNS.find((town) => metresBetween(town, point) <= TOWN_RADIUS_M) ?? null;
  },
  async search(name) {
    requireNetwork();
    return TOWNS.filter((town) => sameLetters.compare(town.name.slice(0, name.length), name) === 0).map(({ lat, lon }) => ({ lat, lon }));
  },
};

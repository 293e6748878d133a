import * as Location from 'expo-location';

import { deviceGeocoder, deviceLocator } from '@/device/location';

jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  getCurrentPositionAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(async () => null),
  hasServicesEnabledAsync: jest.fn(),
  enableNetworkProviderAsync: jest.fn(),
  reverseGeocodeAsync: jest.fn(),
}));
jest.useFakeTimers();

const never = () => new Promise(() => {});
const TOKAT = { lat: 40.31, lon: 36.55 };

test('a position that never comes is given up on after 10 seconds', async () => {
  Location.getCurrentPositionAsync.mockImplementation(never);
  const settled = jest.fn();
  deviceLocator.findPosition().then(settled);

  await jest.advanceTimersByTimeAsync(9_999);
  expect(settled).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(settled).toHaveBeenCalledWith(null);
});

test.each([
  [30, false],
  [2000, true],
])('when the satellites do not answer, the last fix is used, and one good to %i m is rough: %s', async (accuracy, isRough) => {
  Location.getCurrentPositionAsync.mockImplementation(never);
  Location.getLastKnownPositionAsync.mockResolvedValueOnce({ coords: { latitude: TOKAT.lat, longitude: TOKAT.lon, accuracy } });
  const fix = deviceLocator.findPosition();
  await jest.runAllTimersAsync();
  expect(await fix).toEqual({ ...TOKAT, isRough });
});

test('with location switched off, the offer to turn it on comes only when asked for, and may be declined', async () => {
  Location.hasServicesEnabledAsync.mockResolvedValue(false);
  Location.enableNetworkProviderAsync
    .mockRejectedValueOnce(new Error('Location request failed due to unsatisfied device settings'))
    .mockImplementationOnce(async () => Location.hasServicesEnabledAsync.mockResolvedValue(true));

  expect(await deviceLocator.isSwitchedOn({ ask: false })).toBe(false);
  expect(await deviceLocator.isSwitchedOn({ ask: true })).toBe(false);
  expect(await deviceLocator.isSwitchedOn({ ask: true })).toBe(true);
});

test('a geocoder that never answers fails in time', async () => {
  Location.reverseGeocodeAsync.mockImplementation(never);
  const failure = expect(deviceGeocoder.findLocality(TOKAT)).rejects.toThrow('No answer');
  await jest.runAllTimersAsync();
  await failure;
});

test.each([
  [[{ city: 'Tokat', isoCountryCode: 'TR' }], { name: 'Tokat', countryCode: 'TR' }],
  [[{ city: null, isoCountryCode: 'TR' }], null],
  [[], null],
])('the addresses %j give the locality %j', async (addresses, locality) => {
  Location.reverseGeocodeAsync.mockResolvedValue(addresses);
  expect(await deviceGeocoder.findLocality(TOKAT)).toEqual(locality);
});

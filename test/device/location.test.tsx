import * as Location from 'expo-location';

import { deviceGeocoder, deviceLocator } from '@/device/location';

jest.mock('expo-location', () => ({ Accuracy: { High: 4 }, getCurrentPositionAsync: jest.fn(), reverseGeocodeAsync: jest.fn() }));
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

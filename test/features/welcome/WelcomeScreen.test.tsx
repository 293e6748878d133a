import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { useSettings } from '@/shared/state/settings';
import { renderApp } from '@test/support/renderApp';
import { createTestServices, HOME } from '@test/support/testServices';

const press = async (role, name) => userEvent.press(await screen.findByRole(role, { name }));

async function goToLocation() {
  await press('button', 'Continue');
  await press('radio', 'Pasture');
  await press('button', 'Continue');
  await press('button', 'Use my location');
}

test('first launch ends on Today, and the exact position goes neither to the server nor to the geocoder', async () => {
  const app = await renderApp({ settings: null });
  await goToLocation();

  expect(await screen.findByRole('tab', { name: 'Today', selected: true })).toBeOnTheScreen();
  await waitFor(() => expect(useSettings.getState()).toMatchObject({ habitat: 'pasture', homeLat: HOME.lat, districtKey: 'accra-gh' }));
  expect(app.weather.askedFor).toEqual([{ lat: 5.6, lon: -0.2 }]);
  expect(app.geocoder.findLocality.mock.calls).toEqual([[{ lat: 5.6, lon: -0.19 }]]);
});

test('someone who refused location is not asked again, even after a restart', async () => {
  const services = await createTestServices();
  services.locator.isAllowed.mockResolvedValue(false);
  services.locator.askPermission.mockResolvedValue(false);
  const app = await renderApp({ settings: null, services });
  await goToLocation();
  await screen.findByText('Location is turned off for Stillgrass.');

  await app.restart();
  await goToLocation();

  expect(await screen.findByText('Pick your home on the map')).toBeOnTheScreen();
  expect(services.locator.askPermission).toHaveBeenCalledTimes(1);
});

test('with no fix, the map takes over and says why', async () => {
  const services = await createTestServices();
  services.locator.findPosition.mockResolvedValue(null);
  await renderApp({ settings: null, services });
  await goToLocation();

  expect(await screen.findByText('Your position could not be found.')).toBeOnTheScreen();
});

test('an approximate position does not become home, but the map opens on it', async () => {
  const services = await createTestServices();
  services.locator.findPosition.mockResolvedValue({ ...HOME, isRough: true });
  const { map } = await renderApp({ settings: null, services });
  await goToLocation();

  expect(await screen.findByText(/only approximate/)).toBeOnTheScreen();
  await waitFor(() => expect(map.page().received).toContainEqual({ type: 'camera', camera: expect.objectContaining(HOME) }));
  expect(useSettings.getState().homeLat).toBeNull();
});

test('units start from the region, and the device id is made once', async () => {
  const services = await createTestServices();
  services.system.readRegionalSettings.mockReturnValue({
    ...services.system.readRegionalSettings(),
    regionCode: 'US',
    usesFahrenheit: true,
  });
  const app = await renderApp({ settings: null, services });
  const { deviceId } = useSettings.getState();
  await app.restart();

  expect(deviceId).toMatch(/^[\da-f-]{36}$/);
  expect(useSettings.getState()).toMatchObject({ deviceId, units: 'imperial' });
});

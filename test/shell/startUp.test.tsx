import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, userEvent } from '@testing-library/react-native';

import { put } from '@/shared/queries/records';
import { useSettings } from '@/shared/state/settings';
import { placesTable } from '@/shared/storage/places';
import { renderApp } from '@test/support/renderApp';
import { createTestServices, HOME } from '@test/support/testServices';

const FOREST = { id: 'forest', name: 'Atewa', lat: 6.2, lon: -0.55, habitat: 'forest', districtKey: 'grid:62:-6' };
const press = async (name) => userEvent.press(await screen.findByRole('button', { name }));
const todayTab = () => screen.findByRole('tab', { name: 'Today', selected: true });

beforeEach(() => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  jest.spyOn(console, 'error').mockImplementation(() => {});
});

test.each([
  ['garbled', () => AsyncStorage.setItem('settings', '{"state":{"homeL')],
  ["missing, as after an iPhone's restore", () => AsyncStorage.clear()],
])('with its settings %s, the app asks for a home again and keeps every record', async (_how, spoil) => {
  const app = await renderApp({ records: [put(placesTable, FOREST)] });
  await spoil();
  await app.restart();
  for (const button of ['Continue', 'Continue', 'Use my location']) await press(button);

  expect(await screen.findByText('Atewa', { includeHiddenElements: true })).toBeOnTheScreen();
});

test('one unreadable setting costs only itself', async () => {
  await renderApp({ settings: { mode: 'tick', weeklyReminderDay: 9, habitat: 42 } });
  expect(useSettings.getState()).toMatchObject({ mode: 'tick', homeLat: HOME.lat, weeklyReminderDay: 6, habitat: 'suburban' });
});

test('settings that fail to load are not written over', async () => {
  const app = await renderApp();
  const { deviceId } = useSettings.getState();
  const getItem = AsyncStorage.getItem.getMockImplementation();
  AsyncStorage.getItem.mockRejectedValue(new Error('Storage is busy'));
  await app.restart();
  await screen.findByText('Your records could not be opened');

  AsyncStorage.getItem.mockImplementation(getItem);
  await press('Try again');
  await todayTab();
  expect(useSettings.getState().deviceId).toBe(deviceId);
});

test('a database that fails to open gets a message and a second try', async () => {
  const services = await createTestServices();
  services.openSqlite.mockRejectedValueOnce(new Error('disk I/O error'));
  await renderApp({ services });
  await press('Try again');

  expect(await todayTab()).toBeOnTheScreen();
});

test('a screen that throws gives way to one that leads back to Today', async () => {
  const services = await createTestServices();
  services.MapFrame = () => {
    throw new Error('No WebView');
  };
  await renderApp({ services, path: '/settings/home' });
  await screen.findByText('This screen stopped working');
  await press('Back to Today');

  expect(await todayTab()).toBeOnTheScreen();
});

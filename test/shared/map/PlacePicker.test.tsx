import { act, fireEvent, screen } from '@testing-library/react-native';

import settingsText from '@/shared/i18n/locales/en/settings.json';
import { useSettings } from '@/shared/state/settings';
import { renderApp } from '@test/support/renderApp';

const press = (name) => act(async () => fireEvent.press(screen.getByRole('button', { name })));
const enter = (text) => act(async () => fireEvent.changeText(screen.getByLabelText('Place name or coordinates'), text));
const openPicker = () => renderApp({ path: '/settings/home' });

async function confirmed() {
  await press(settingsText.places.confirmHome);
  const { homeLat, homeLon } = useSettings.getState();
  return [homeLat, homeLon];
}

test('pasted coordinates are taken exactly, an ambiguous pair names its cause, and neither goes to the geocoder', async () => {
  const { geocoder } = await openPicker();

  await enter('48,13,11');
  await press('Search');
  expect(screen.getByText(/which comma/)).toBeOnTheScreen();

  await enter('48,137 11,576');
  expect(await confirmed()).toEqual([48.137, 11.576]);
  expect(geocoder.search).not.toHaveBeenCalled();
});

test('a name with several matches offers each in turn', async () => {
  const { geocoder } = await openPicker();
  geocoder.search.mockResolvedValue([
    { lat: 39.8, lon: -89.6 },
    { lat: 42.1, lon: -72.6 },
  ]);

  await enter(' Springfield ');
  await press('Search');
  fireEvent.press(await screen.findByRole('button', { name: /Match 1 of 2/ }));

  expect(geocoder.search).toHaveBeenCalledWith('Springfield');
  expect(await confirmed()).toEqual([42.1, -72.6]);
});

test('when a name finds nothing or cannot be looked up, it says which, and the map still works', async () => {
  const { geocoder, map } = await openPicker();
  await enter('Atlantis');
  await press('Search');
  await screen.findByText(/No place has that name/);

  geocoder.search.mockRejectedValue(new Error('offline'));
  await press('Search');
  await screen.findByText(/needs a connection/);

  await act(async () => map.page().post({ type: 'tap', point: { lat: 1, lon: 2 }, markerId: null }));
  expect(await confirmed()).toEqual([1, 2]);
});

test('a late answer does not move a point that was chosen meanwhile', async () => {
  const { geocoder, map } = await openPicker();
  let answer;
  geocoder.search.mockReturnValue(new Promise((resolve) => (answer = resolve)));
  await enter('Munich');
  await press('Search');

  await act(async () => map.page().post({ type: 'move', camera: { lat: 1, lon: 2, zoom: 9 } }));
  await act(async () => answer([{ lat: 48, lon: 11 }]));

  expect(await confirmed()).toEqual([1, 2]);
});

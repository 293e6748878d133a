import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { addDays, phoneDateAt } from '@/shared/domain/calendar';
import { put } from '@/shared/queries/records';
import { outingsTable } from '@/shared/storage/outings';
import { placesTable } from '@/shared/storage/places';
import { renderApp } from '@test/support/renderApp';
import { createTestServices, HOME } from '@test/support/testServices';

const forest = { id: 'forest', name: 'Atewa', lat: 6.25, lon: -0.55, habitat: 'forest', districtKey: 'kibi-gh' };
const outing = { id: 'trip', placeId: 'forest', date: addDays(phoneDateAt(new Date()), 3) };

const press = async (name, role = 'button') => userEvent.press(await screen.findByRole(role, { name }));
const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);
const rowsOf = (app, table) => app.sqlite.getAllAsync(`SELECT * FROM ${table}`, []);
const savedAnswers = async (pattern) => (await AsyncStorage.getAllKeys()).filter((key) => pattern.test(key));
const bodyChecks = (app) => app.notifier.scheduled.filter(({ subject }) => subject.type === 'body_check');

describe('places', () => {
  test('a place needs a habitat and a name of its own, and each message says which', async () => {
    const app = await renderApp({ path: '/places/new', records: [put(placesTable, forest)] });
    await press('Use this spot');
    await press('Save');
    expect(screen.getByText('Give the place a name.')).toBeOnTheScreen();
    expect(screen.getByText(/Choose a habitat/)).toBeOnTheScreen();

    await press('Pasture', 'radio');
    await type('Name', ' atewa ');
    await press('Save');
    expect(screen.getByText('Another place already has this name.')).toBeOnTheScreen();

    await type('Name', 'x'.repeat(42));
    await press('Save');
    expect(screen.getByText('2 characters too long')).toBeOnTheScreen();
    expect(await rowsOf(app, 'places')).toEqual([forest]);
  });

  test('a place added offline is saved at once, and gets its district when there is a connection', async () => {
    const app = await renderApp({ path: '/places/new' });
    act(() => app.system.setOnline(false));
    await type('Place name or coordinates', '5.65, -0.15');
    await press('Use this spot');
    await type('Name', '  Goat   field ');
    await press('Pasture', 'radio');
    await press('Save');
    await screen.findByRole('radio', { name: /Goat field/ });
    expect(await rowsOf(app, 'places')).toMatchObject([{ name: 'Goat field', lat: 5.65, habitat: 'pasture', districtKey: 'grid:56:-2' }]);

    act(() => app.system.setOnline(true));
    await waitFor(async () => expect(await rowsOf(app, 'places')).toMatchObject([{ districtKey: 'accra-gh' }]));
  });

  test('there is no way to an eleventh place', async () => {
    const ten = Array.from({ length: 10 }, (_, index) => ({ ...forest, id: `place-${index}`, name: `Wood ${index}` }));
    await renderApp({ path: '/places/new', records: [put(placesTable, ...ten)] });

    expect(await screen.findByText(/Delete one to add another/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Add a place' })).toBeNull();
  });

  test('leaving with a changed name asks first', async () => {
    await renderApp({ path: '/places/forest', records: [put(placesTable, forest)] });
    await type('Name', 'Atewa range');
    await press('Back');
    await press('Keep editing');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Atewa range');
  });

  test('deleting a place removes its outings, reminders, weather and posts', async () => {
    const app = await renderApp({ path: '/places/forest', records: [put(placesTable, forest), put(outingsTable, outing)] });
    await waitFor(async () => expect(await savedAnswers(/6\.25|kibi/)).toHaveLength(2));
    await waitFor(() => expect(bodyChecks(app)).toHaveLength(2));

    await press('Delete place');
    await press('Delete');

    await waitFor(() => expect(bodyChecks(app)).toEqual([]));
    expect([await rowsOf(app, 'places'), await rowsOf(app, 'outings'), await savedAnswers(/6\.25|kibi/)]).toEqual([[], [], []]);
  });

  test('deleting a place next to home leaves home its weather', async () => {
    await renderApp({ path: '/places/forest', records: [put(placesTable, { ...forest, ...HOME })] });
    await press('Delete place');
    await press('Delete');
    await screen.findByRole('button', { name: 'Add a place' });

    expect(await savedAnswers(/weather/)).toHaveLength(1);
    expect(AsyncStorage.removeItem).not.toHaveBeenCalledWith(expect.stringContaining('5.6,-0.2'));
  });
});

describe('outings', () => {
  const planner = `/outings/new?placeId=forest&date=${outing.date}`;

  test('an outing can be planned with no weather at all', async () => {
    const services = await createTestServices();
    services.weather.reachable = false;
    const app = await renderApp({ services, path: planner, records: [put(placesTable, forest)] });
    await press('Save outing');

    await waitFor(() => expect(bodyChecks(app)).toHaveLength(2));
  });

  test('planning the same place and day again makes no second outing', async () => {
    const app = await renderApp({ path: planner, records: [put(placesTable, forest), put(outingsTable, outing)] });
    await press('Save outing');
    await screen.findByRole('button', { name: 'Cancel outing' });

    expect(await rowsOf(app, 'outings')).toEqual([outing]);
  });

  test('cancelling an outing drops its reminders, and Undo brings them back', async () => {
    const app = await renderApp({ path: '/outings/trip', records: [put(placesTable, forest), put(outingsTable, outing)] });
    await waitFor(() => expect(bodyChecks(app)).toHaveLength(2));
    await press('Cancel outing');
    await waitFor(() => expect(bodyChecks(app)).toEqual([]));

    await press('Undo');
    await waitFor(() => expect(bodyChecks(app)).toHaveLength(2));
  });
});

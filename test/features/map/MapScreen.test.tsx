import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { DAY_MS } from '@/shared/domain/calendar';
import { put } from '@/shared/queries/records';
import { pinsTable } from '@/shared/storage/pins';
import { cellOf } from '@stillgrass/contract/point';
import { aPin } from '@test/support/pins';
import { aDevice, aPostIn } from '@test/support/posts';
import { renderApp } from '@test/support/renderApp';
import { createTestServices, HOME } from '@test/support/testServices';

const pinAged = (days, more) => aPin({ ...HOME, lastResetAt: new Date(Date.now() - days * DAY_MS).toISOString(), ...more });
const press = (name) => act(async () => fireEvent.press(screen.getByRole('button', { name })));

async function openMap(pins = [], options = {}) {
  const app = await renderApp({ path: '/map', records: [put(pinsTable, ...pins)], ...options });
  await waitFor(() => expect(app.map.page().markers.has('home')).toBe(true));
  const page = app.map.page();
  return {
    ...app,
    page,
    post: (message) => act(async () => page.post(message)),
    stored: () => app.sqlite.getAllAsync('SELECT * FROM pins', []),
  };
}

test('the page gets the mode’s active pins by kind and urgency, and never their notes', async () => {
  const { page } = await openMap([
    pinAged(1, { id: 'fresh', kind: 'tire', notes: '<img src=x>' }),
    pinAged(6, { id: 'due' }),
    pinAged(8, { id: 'late' }),
    pinAged(8, { id: 'gone', status: 'resolved' }),
    pinAged(8, { id: 'grass', mode: 'tick', kind: 'tall_grass', larvaDays: null }),
  ]);
  const drawn = () => [...page.markers.values()].map(({ glyph, style }) => `${glyph} ${style}`).sort();

  expect(drawn()).toEqual(['container due', 'container overdue', 'home landmark', 'tire waiting']);
  expect(JSON.stringify(page.received)).not.toContain('img');

  await act(async () => fireEvent.press(screen.getByRole('radio', { name: 'Tick' })));
  expect(drawn()).toEqual(['home landmark', 'tall_grass terrain']);
});

test('saving a pin among many sends the page that pin and nothing else', async () => {
  const { page, post } = await openMap(Array.from({ length: 200 }, (_, index) => pinAged(1, { id: `pin-${index}` })));
  await post({ type: 'longPress', point: { lat: 5.6, lon: -0.19 } });
  page.received.length = 0;

  await press('Save');

  await screen.findByText('201 pins');
  expect(page.received).toEqual([{ type: 'markers', put: [expect.objectContaining({ lat: 5.6, lon: -0.19 })], remove: [] }]);
});

test('a page that has died gets its pins, circle, tiles and last view again', async () => {
  const { page, post } = await openMap([pinAged(1, { id: 'pot' })]);
  const camera = { lat: 6, lon: 1, zoom: 9 };
  await post({ type: 'move', camera });
  expect(page.received).not.toContainEqual({ type: 'camera', camera });

  await act(async () => page.load());

  expect(page.received.map(({ type }) => type)).toEqual(['look', 'camera', 'tiles', 'ring', 'markers']);
  expect(page.received).toContainEqual({ type: 'camera', camera });
  expect(page.markers.has('pot')).toBe(true);
});

test('the drawer lists what is due first, and one tap empties all that is due, with undo', async () => {
  const pins = [pinAged(1.5, { id: 'a', kind: 'pond' }), pinAged(9, { id: 'b', kind: 'tire' }), pinAged(5.5, { id: 'c', kind: 'gutter' })];
  await openMap(pins, { path: '/map?drawer=open' });
  const statuses = () => screen.getAllByText(/Overdue|Empty within|days left/).map((text) => text.props.children);
  expect(statuses()).toEqual(['Overdue', 'Empty within 2 days', '6 days left']);

  await press('Mark all due as emptied');
  await waitFor(() => expect(statuses()).toEqual(['6 days left', '7 days left', '7 days left']));

  await press('Undo');
  await screen.findByText('Overdue');
  await press('Mark as emptied: Tire');
  await waitFor(() => expect(statuses()).toEqual(['Empty within 2 days', '6 days left', '7 days left']));
});

test('notes over 500 characters are refused and not cut, and a failed save keeps the form', async () => {
  const { sqlite, stored } = await openMap();
  await press('Pin at the centre');

  fireEvent.changeText(screen.getByLabelText('Notes'), '🦟'.repeat(501));
  expect(screen.getByText('1 character too long')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();

  fireEvent.changeText(screen.getByLabelText('Notes'), '🦟'.repeat(500));
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  await sqlite.execAsync('PRAGMA query_only = ON');
  await press('Save');
  await screen.findByText(/could not be saved/);

  await sqlite.execAsync('PRAGMA query_only = OFF');
  await press('Save');
  await screen.findByText('1 pin');
  expect(await stored()).toMatchObject([{ notes: '🦟'.repeat(500), larva_days: 7 }]);
});

test('the map opens on the user, and "Pin where I stand" pins there or says why it cannot', async () => {
  const services = await createTestServices();
  const field = { lat: 5.7, lon: -0.2 };
  services.locator.findPosition.mockResolvedValue(field);
  const { page, stored } = await openMap([], { services });
  expect(page.received).toContainEqual({ type: 'camera', camera: expect.objectContaining(field) });

  services.locator.findPosition.mockResolvedValueOnce(null);
  await press('Pin where I stand');
  await screen.findByText('Your position could not be found.');

  await press('Pin where I stand');
  await press('Save');
  await screen.findByText('1 pin');
  expect(await stored()).toMatchObject([field]);
});

test('on a return to the map it finds the user again, and follows them until they move it', async () => {
  const { page, post, locator } = await openMap();
  async function comeBackAt(point) {
    await act(async () => router.navigate('/guide'));
    locator.findPosition.mockResolvedValue(point);
    await act(async () => router.navigate('/map'));
    await waitFor(() => expect(page.markers.get('here')).toMatchObject(point));
    return page.received.findLast(({ type }) => type === 'camera').camera;
  }

  const ridge = { lat: 5.7, lon: -0.2 };
  expect(await comeBackAt(ridge)).toMatchObject(ridge);
  await post({ type: 'move', camera: { lat: 6, lon: 1, zoom: 9 } });
  expect(await comeBackAt({ lat: 5.8, lon: -0.3 })).toMatchObject(ridge);
});

test('a slow fix leaves alone a pin that was begun meanwhile, in the other mode', async () => {
  const { post, locator, stored } = await openMap();
  let arrive;
  locator.findPosition.mockReturnValue(new Promise((resolve) => (arrive = resolve)));
  act(() => void fireEvent.press(screen.getByRole('button', { name: 'Pin where I stand' })));
  await act(async () => fireEvent.press(screen.getByRole('radio', { name: 'Tick' })));
  await post({ type: 'longPress', point: { lat: 5.6, lon: -0.19 } });
  await act(async () => arrive({ lat: 5.7, lon: -0.2 }));

  await press('Save');
  await screen.findByText('1 pin');
  expect(await stored()).toMatchObject([{ mode: 'tick', kind: 'tall_grass', lat: 5.6 }]);
});

test('a tapped pin can be edited without restarting its count, resolved, reopened, deleted and brought back', async () => {
  const { page, post, stored } = await openMap([pinAged(5.5, { id: 'pot' })]);
  await post({ type: 'tap', point: HOME, markerId: 'pot' });
  await screen.findByText(/eggs survive drying/);

  await press('Edit');
  fireEvent.press(screen.getByRole('radio', { name: 'Pond' }));
  await press('Save');
  await screen.findByText(/fish that eat larvae/);
  expect(screen.getByText('Empty within 2 days')).toBeOnTheScreen();

  await press('Removed for good');
  await screen.findByText('It no longer counts in your estimate.');
  await press('Reopen');
  await screen.findByText('7 days left');

  await press('Delete');
  await screen.findByText('Long-press to mark standing water');
  expect(page.markers.has('pot')).toBe(false);

  await press('Undo');
  await screen.findByText('1 pin');
  expect(await stored()).toMatchObject([{ id: 'pot', kind: 'pond', status: 'active' }]);
});

test('only a post with a point is on the map, and a tap opens it', async () => {
  const services = await createTestServices();
  const scope = { district: 'accra-gh', cell: cellOf(HOME), mode: 'mosquito' };
  const located = aPostIn(scope, { ...HOME, caption: 'Swarm by the drain' });
  await services.community.createPost(located, aDevice());
  await services.community.createPost(aPostIn(scope), aDevice());
  const { page, post } = await openMap([], { services });
  await waitFor(() => expect([...page.markers.keys()]).toEqual(['home', located.id]));

  await post({ type: 'tap', point: HOME, markerId: located.id });

  expect(await screen.findByText('Swarm by the drain')).toBeOnTheScreen();
});

test('terrain has advice and no countdown', async () => {
  await renderApp({ path: '/pins/pin-1', records: [put(pinsTable, aPin({ mode: 'tick', kind: 'tall_grass', larvaDays: null }))] });

  expect(await screen.findByText('Keep to the middle of paths.')).toBeOnTheScreen();
  expect(screen.queryByText('Larva countdown')).toBeNull();
});

test('a link to a deleted pin leads back to the map, whose credit opens outside the page', async () => {
  const { system } = await renderApp({ path: '/pins/unknown' });

  await press('Open the map');
  fireEvent.press(await screen.findByRole('link', { name: '© OpenStreetMap' }));

  expect(system.openLink).toHaveBeenCalledWith('https://www.openstreetmap.org/copyright');
});

test('location that is switched off is no refusal, and an approximate position places no pin', async () => {
  const services = await createTestServices();
  services.locator.isAllowed.mockResolvedValue(false);
  services.locator.isSwitchedOn.mockResolvedValue(false);
  services.locator.askPermission.mockResolvedValue(false);
  await openMap([], { services });

  await press('Pin where I stand');
  expect(await screen.findByText('Location is turned off on this phone.')).toBeOnTheScreen();

  services.locator.isSwitchedOn.mockResolvedValue(true);
  services.locator.askPermission.mockResolvedValue(true);
  services.locator.findPosition.mockResolvedValue({ ...HOME, isRough: true });
  await press('Pin where I stand');
  expect(await screen.findByText(/only approximate/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
});

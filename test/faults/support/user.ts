import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { router } from 'expo-router';

// All of this needs Jest's fake timers: nothing here polls, so a run is the same on any machine.

/** Lets the app draw, and run its timers, for so long. React draws only as a turn ends, hence several. */
export async function wait(ms = 40, turns = 4) {
  for (let turn = 0; turn < turns; turn++) await act(() => jest.advanceTimersByTimeAsync(ms / turns));
}

async function perform(event) {
  await act(async () => void event());
  await wait();
}

/** The last of that name, since a dialog's buttons come after the page's, and a page's after its title. */
export const control = (name) => screen.queryAllByText(name).at(-1) ?? screen.getAllByLabelText(name).at(-1);

export async function tap(...names) {
  for (const name of names) await perform(() => fireEvent.press(control(name)));
}

export function tapBeside(caption, name) {
  const card = screen.UNSAFE_getAllByProps({ role: 'article' }).findLast((each) => within(each).queryByText(caption, { exact: false }));
  return perform(() => fireEvent.press(within(card).getByText(name)));
}

export const type = (label, text) => perform(() => fireEvent.changeText(screen.getByLabelText(label), text));
export const flip = (label, isOn) => perform(() => fireEvent(screen.getByRole('switch', { name: label }), 'valueChange', isOn));
export const open = (path) => perform(() => router.navigate(path));
export const openTab = (path) => perform(() => (router.canDismiss() ? router.dismissTo(path) : router.navigate(path)));

// Each of these stops short of the tap that saves.

export async function fillPin({ map }, { lat, lon, notes }) {
  await openTab('/map');
  await perform(() => map.page().post({ type: 'longPress', point: { lat, lon } }));
  await type('Notes', notes);
}

export async function fillBite(notes) {
  await open('/bites/new');
  await type('Notes', notes);
}

export async function fillPost(caption) {
  await open('/posts/new');
  if (screen.queryByText('I agree')) await tap('I agree');
  await tap('Choose from gallery');
  await type('Caption', caption);
}

export async function fillPlace({ lat, lon, name }) {
  await open('/places/new');
  await type('Place name or coordinates', `${lat}, ${lon}`);
  await tap('Use this spot', 'Forest');
  await type('Name', name);
}

export async function fillHome({ lat, lon }) {
  await open('/settings/home');
  await type('Place name or coordinates', `${lat}, ${lon}`);
}

import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { renderApp } from '@test/support/renderApp';
import { sine, whiteNoise } from '@test/support/sound';

const press = (name) => act(async () => fireEvent.press(screen.getByRole('button', { name })));
const moveApp = (state) =>
  act(async () => AppState.addEventListener.mock.calls.forEach(([event, listener]) => event === 'change' && listener(state)));

async function openListen(microphone = {}) {
  AppState.addEventListener.mockClear();
  const phone = await renderApp({ path: '/guide' });
  Object.assign(phone.microphone, microphone);
  await press(/^Listen/);
  return phone;
}

test('it shows a tone at the rate that the phone delivers, and none in noise', async () => {
  const { microphone } = await openListen();
  expect(screen.getByText('Experimental')).toBeVisible();
  expect(screen.getByText('Not species identification.')).toBeVisible();

  act(() => microphone.hear(sine(520, 0.3, { rate: 44_100 }), 44_100));
  expect(screen.getByText('520 Hz')).toBeVisible();
  act(() => microphone.hear(whiteNoise(1)));
  expect(screen.getByText('No clear tone')).toBeVisible();
});

test('the microphone is open only while the user is on the screen and wants it', async () => {
  const { microphone, notifier } = await openListen();
  const waysOut = [
    [() => moveApp('background'), () => moveApp('active')],
    [() => act(async () => notifier.tap({ type: 'symptom' })), () => press('Back')],
    [() => press('Stop listening'), () => press('Start listening')],
    [() => press('Back'), () => press(/^Listen/)],
  ];
  for (const [leave, comeBack] of waysOut) {
    act(() => microphone.hear(sine(435)));
    await leave();
    expect(microphone.isOpen()).toBe(false);
    await comeBack();
    expect(microphone.isOpen()).toBe(true);
    expect(screen.queryByText('435 Hz')).toBeNull();
  }
});

test('a refusal explains itself, never asks again by itself, and ends once access is given in settings', async () => {
  const { microphone, system } = await openListen({ allowed: false });
  expect(screen.getByText(/The microphone is needed/)).toBeVisible();
  await moveApp('background');
  await moveApp('active');
  expect(microphone.isOpen()).toBe(false);

  await press('Open settings');
  expect(system.openSettings).toHaveBeenCalled();
  await moveApp('background');
  microphone.allowed = true;
  await moveApp('active');
  expect([microphone.isOpen(), microphone.timesAsked]).toEqual([true, 1]);
});

test('a microphone that is in use says so, and can be tried again', async () => {
  const { microphone } = await openListen({ busy: true });
  expect(screen.getByText(/could not start/)).toBeVisible();

  microphone.busy = false;
  await press('Start listening');
  expect(screen.queryByText(/could not start/)).toBeNull();
  expect(microphone.isOpen()).toBe(true);
});

test('when a call cuts the sound off, the last tone goes and the screen says why', async () => {
  const { microphone } = await openListen();
  act(() => microphone.hear(sine(435)));
  microphone.busy = true;

  expect(await screen.findByText(/End any call/)).toBeVisible();
  expect(screen.queryByText('435 Hz')).toBeNull();
});

test('listening writes nothing to either store', async () => {
  const { microphone, sqlite } = await openListen();
  const countWrites = async () => [await sqlite.getAllAsync('SELECT total_changes()', []), AsyncStorage.multiSet.mock.calls.length];
  const before = await countWrites();

  act(() => microphone.hear(sine(435)));
  expect(screen.getByText('435 Hz')).toBeVisible();
  await press('Back');
  expect(await countWrites()).toEqual(before);
});

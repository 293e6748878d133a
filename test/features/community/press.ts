import { act, fireEvent, screen } from '@testing-library/react-native';

/** Presses the first button of that name, since every post in a list has the same ones. */
export async function press(name: string | RegExp) {
  const [button] = await screen.findAllByRole('button', { name });
  await act(async () => fireEvent.press(button));
}

import { screen, userEvent } from '@testing-library/react-native';

/** Waits for a button whose accessible name matches `name`, and presses the topmost match. */
export async function pressButton(name) {
  await userEvent.press((await screen.findAllByRole('button', { name })).at(-1));
}

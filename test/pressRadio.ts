import { screen, userEvent } from '@testing-library/react-native';

/** Waits for the radio button whose accessible name matches `name`, and presses it. */
export async function pressRadio(name) {
  await userEvent.press(await screen.findByRole('radio', { name }));
}

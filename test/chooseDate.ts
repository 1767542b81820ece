import { act } from '@testing-library/react-native';
import { pressButton } from './pressButton';

/** Opens the date picker with the button named `name`, and confirms `date`. */
export async function chooseDate(device, date, name = 'Choose a date') {
  await pressButton(name);
  await act(async () => device.DateTimePicker.mock.lastCall[0].onConfirm(date));
}

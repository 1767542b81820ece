import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { pressButton } from '../../test/pressButton';
import { renderApp } from '../../test/renderApp';

function pressBackButton() {
  return act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
}

it('returns from the verification code to the phone number', async () => {
  const { api } = await renderApp({ role: 'signedOut' });
  api.setHandler('POST /auth/code', () => ({ status: 204 }));
  fireEvent.changeText(screen.getByLabelText('Mobile number'), '010-1234-5678');
  await pressButton('Send code');
  await screen.findByLabelText('Verification code');

  await pressBackButton();

  expect(screen.getByLabelText('Mobile number')).toHaveDisplayValue('010-1234-5678');
});

it('returns from the scanner to the health declaration', async () => {
  await renderApp();
  await pressButton('Check in');
  fireEvent.press((await screen.findAllByRole('radio'))[0]);
  await screen.findByRole('button', { name: /torch|light/i });

  await pressBackButton();

  expect(screen.getAllByRole('radio')).toHaveLength(2);
});

import { act, fireEvent, screen } from '@testing-library/react-native';
import { createProblemResponse } from '../../../test/FakeApi';
import { pressButton } from '../../../test/pressButton';
import { renderApp } from '../../../test/renderApp';

async function renderSignIn() {
  const app = await renderApp({ role: 'signedOut' });
  app.api.setHandler('POST /auth/code', () => ({ status: 204 }));
  app.api.setHandler('POST /auth/verify', () => ({
    status: 200,
    data: { token: 'token', ...app.api.account },
  }));
  return app;
}

async function submitPhone(phone = '010-1234-5678') {
  fireEvent.changeText(screen.getByLabelText('Mobile number'), phone);
  await pressButton('Send code');
}

async function renderCodeStep() {
  const app = await renderSignIn();
  await submitPhone();
  await screen.findByText('Sent to 010-1234-5678');
  return app;
}

function enterCode(code) {
  fireEvent.changeText(screen.getByLabelText('Verification code'), code);
}

function advanceClock({ clock }, seconds) {
  clock.time = new Date(clock.time.getTime() + seconds * 1000);
}

it('sends nothing for an invalid phone number', async () => {
  const { api } = await renderSignIn();

  await submitPhone('010-1234');

  expect(screen.getByText(/Enter a Korean mobile number/)).toBeOnTheScreen();
  expect(api.requests).toEqual([]);
});

it('signs in with a code that the phone reads from an SMS', async () => {
  const { api, device } = await renderCodeStep();

  await act(async () => device.smsCodeListener.emitCode('481702'));

  expect(await screen.findByText('Join site')).toBeOnTheScreen();
  expect(api.getRequests('POST /auth/verify')).toMatchObject([
    { body: { phone: '+821012345678', code: '481702' } },
  ]);
});

it('clears a wrong code and says so', async () => {
  const { api } = await renderCodeStep();
  api.setHandler('POST /auth/verify', () => createProblemResponse(400, 'wrong_code'));

  enterCode('111111');

  expect(await screen.findByText(/That code is wrong/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Verification code')).toHaveDisplayValue('');
});

it('keeps the code for a retry when the connection fails', async () => {
  const { api } = await renderCodeStep();
  api.isOnline = false;
  enterCode('481702');
  await screen.findByText(/This needs a connection/);
  api.isOnline = true;

  await pressButton('Continue');

  expect(await screen.findByText('Join site')).toBeOnTheScreen();
});

it('says that SMS is down and offers a retry', async () => {
  const { api } = await renderSignIn();
  api.setHandler('POST /auth/code', () => createProblemResponse(503, 'sms_unavailable'));

  await submitPhone();

  expect(await screen.findByText(/Text messages cannot be sent/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});

it('counts down to expiry and to resend', async () => {
  const { device } = await renderCodeStep();

  advanceClock(device, 19);

  expect(await screen.findByText('Expires in 2:41')).toBeOnTheScreen();
  expect(screen.getByText('Resend in 11 s')).toBeOnTheScreen();
});

it('says that the code expired after 3 minutes', async () => {
  const { device } = await renderCodeStep();

  advanceClock(device, 180);

  expect(await screen.findByText('Code expired')).toBeOnTheScreen();
});

it("counts down the server's delay when a resend is refused", async () => {
  const { api, device } = await renderCodeStep();
  const { status, data } = createProblemResponse(429, 'rate_limited');
  api.setHandler('POST /auth/code', () => ({ status, data: { ...data, retryAfterSeconds: 3300 } }));
  advanceClock(device, 30);

  await pressButton('Resend');

  expect(await screen.findByText('Resend in 55 min')).toBeOnTheScreen();
});

it('sends no second code when the number is confirmed unchanged', async () => {
  const { api } = await renderCodeStep();
  await pressButton('Change');

  await pressButton('Send code');

  expect(screen.getByText('Enter the code')).toBeOnTheScreen();
  expect(api.getRequests('POST /auth/code')).toHaveLength(1);
});

it('requests the SMS in the chosen language', async () => {
  const { api } = await renderSignIn();
  await pressButton('Language: English');
  await pressButton('Tiếng Việt');

  fireEvent.changeText(await screen.findByLabelText('Số điện thoại'), '01012345678');
  await pressButton('Gửi mã');

  expect(api.getRequests('POST /auth/code')).toMatchObject([{ body: { language: 'vi' } }]);
});

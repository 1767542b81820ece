import { act, render } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { Camera, useCameraDevice } from 'react-native-vision-camera';
import { QrScanner } from './QrScanner';

jest.mock('react-native-vision-camera', () => ({
  Camera: jest.fn(() => null),
  useCameraDevice: jest.fn(),
  useCodeScanner: options => options,
}));

const getCameraProps = () => Camera.mock.lastCall[0];

function renderScanner(device, isTorchOn = false) {
  const handlers = { onScan: jest.fn(), onError: jest.fn() };
  AppState.currentState = 'active';
  useCameraDevice.mockReturnValue(device);
  render(<QrScanner isActive isTorchOn={isTorchOn} {...handlers} />);
  return handlers;
}

it('skips a code that has no value', () => {
  const { onScan } = renderScanner({ hasTorch: true });

  getCameraProps().codeScanner.onCodeScanned([{ type: 'qr' }]);
  getCameraProps().codeScanner.onCodeScanned([{ type: 'qr' }, { type: 'qr', value: 'payload' }]);

  expect(onScan.mock.calls).toEqual([['payload']]);
});

it.each([
  [true, 'on'],
  [false, 'off'],
])('with hasTorch=%s, turns a requested torch %s', (hasTorch, expectedTorch) => {
  renderScanner({ hasTorch }, true);

  expect(getCameraProps().torch).toBe(expectedTorch);
});

it('stops the camera in the background', () => {
  renderScanner({ hasTorch: true });
  expect(getCameraProps().isActive).toBe(true);

  AppState.currentState = 'background';
  act(() => AppState.addEventListener.mock.lastCall[1]('background'));

  expect(getCameraProps().isActive).toBe(false);
});

it('reports a phone that has no back camera', () => {
  expect(renderScanner(undefined).onError).toHaveBeenCalledTimes(1);
});

it('reports a camera failure', () => {
  const { onError } = renderScanner({ hasTorch: true });

  getCameraProps().onError({ code: 'device/camera-already-in-use' });

  expect(onError).toHaveBeenCalledTimes(1);
});

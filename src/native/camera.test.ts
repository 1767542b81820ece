import { Camera } from 'react-native-vision-camera';
import { camera } from './camera';

jest.mock('react-native-vision-camera', () => ({
  Camera: { getCameraPermissionStatus: jest.fn(), requestCameraPermission: jest.fn() },
}));

beforeEach(() => jest.resetAllMocks());

it.each([
  ['not-determined', 'granted', true],
  ['denied', 'granted', true],
  ['denied', 'denied', false],
])('requests the permission in the status %s, and gets %s', async (status, answer, expected) => {
  Camera.getCameraPermissionStatus.mockReturnValue(status);
  Camera.requestCameraPermission.mockResolvedValue(answer);

  expect(await camera.requestPermission()).toBe(expected);
});

it('does not request a permission that is granted', async () => {
  Camera.getCameraPermissionStatus.mockReturnValue('granted');

  expect(await camera.requestPermission()).toBe(true);
  expect(Camera.requestCameraPermission).not.toHaveBeenCalled();
});

import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';
import { screenWakeLock } from './screenWakeLock';

jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));

it('keeps the screen on until the lock is released', () => {
  const releaseLock = screenWakeLock.acquireLock();
  expect(activateKeepAwake).toHaveBeenCalledTimes(1);
  expect(deactivateKeepAwake).not.toHaveBeenCalled();

  releaseLock();

  expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);
});

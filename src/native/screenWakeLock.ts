import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';
import type { ScreenWakeLock } from '../shared/device/device';

export const screenWakeLock: ScreenWakeLock = {
  acquireLock() {
    activateKeepAwake();
    return deactivateKeepAwake;
  },
};

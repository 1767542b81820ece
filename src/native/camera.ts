import { Camera as VisionCamera } from 'react-native-vision-camera';
import type { Camera } from '../shared/device/device';

async function hasPermission(): Promise<boolean> {
  return VisionCamera.getCameraPermissionStatus() === 'granted';
}

/**
 * Use the library only inside functions, so that Metro loads it at first use. On Android it reads
 * the camera list once, as it loads, and that list is empty just after launch.
 */
export const camera: Camera = {
  hasPermission,
  // A fresh Android install reports `denied`, so only `granted` skips the request.
  requestPermission: async () =>
    (await hasPermission()) || (await VisionCamera.requestCameraPermission()) === 'granted',
};

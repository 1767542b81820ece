import { Camera as VisionCamera } from 'react-native-vision-camera';
import type { Camera } from '../shared/device/device';

async function hasPermission(): Promise<boolean> {
  return VisionCamera.getCameraPermissionStatus() === 'granted';
}

export const camera: Camera = {
  hasPermission,
  // A fresh Android install reports `denied`, so only `granted` skips the request.
  requestPermission: async () =>
    (await hasPermission()) || (await VisionCamera.requestCameraPermission()) === 'granted',
};

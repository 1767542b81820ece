import { useEffect, useState } from 'react';
import { onForeground } from '../utils/onForeground';
import { useDevice } from './DeviceContext';

/** Requests the permission on mount, and reads it again when the user returns from the settings. */
export function useCameraPermission(): 'pending' | 'granted' | 'denied' {
  const { camera } = useDevice();
  const [isGranted, setIsGranted] = useState<boolean>();
  useEffect(() => {
    camera.requestPermission().then(setIsGranted, () => setIsGranted(false));
    return onForeground(() => camera.hasPermission().then(setIsGranted));
  }, [camera]);
  if (isGranted === undefined) {
    return 'pending';
  }
  return isGranted ? 'granted' : 'denied';
}

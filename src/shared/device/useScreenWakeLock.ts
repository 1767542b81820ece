import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useDevice } from './DeviceContext';

/** Keeps the display on while the calling screen is at the top of the stack. */
export function useScreenWakeLock(): void {
  const { screenWakeLock } = useDevice();
  useFocusEffect(useCallback(() => screenWakeLock.acquireLock(), [screenWakeLock]));
}

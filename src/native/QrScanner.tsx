import { useEffect, useEffectEvent, useSyncExternalStore, type ReactNode } from 'react';
import { AppState, StyleSheet } from 'react-native';
import { Camera, useCameraDevice, useCodeScanner } from 'react-native-vision-camera';
import type { QrScannerProps, Unsubscribe } from '../shared/device/device';

function subscribeToAppState(listener: () => void): Unsubscribe {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

export function QrScanner({ isActive, isTorchOn, onScan, onError }: QrScannerProps): ReactNode {
  const device = useCameraDevice('back');
  // The system takes the camera from a background app, which the library reports as an error.
  const isForeground = useSyncExternalStore(
    subscribeToAppState,
    () => AppState.currentState === 'active',
  );
  const codeScanner = useCodeScanner({
    codeTypes: ['qr'],
    onCodeScanned(codes) {
      const payload = codes.find(code => code.value)?.value;
      if (payload) {
        onScan(payload);
      }
    },
  });
  const reportMissingCamera = useEffectEvent(onError);
  useEffect(() => {
    if (!device) {
      reportMissingCamera();
    }
  }, [device]);

  return (
    device && (
      <Camera
        style={StyleSheet.absoluteFill}
        device={device}
        isActive={isActive && isForeground}
        torch={isTorchOn && device.hasTorch ? 'on' : 'off'}
        codeScanner={codeScanner}
        enableZoomGesture
        onError={() => onError()}
      />
    )
  );
}

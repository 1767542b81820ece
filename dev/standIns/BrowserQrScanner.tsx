import { useEffect, type ReactNode } from 'react';
import type { QrScannerProps } from '../../src/shared/device/device';
import { phoneControls } from './phoneControls';

/** Draws a dim scene in place of the camera's picture, and reports the panel's scans. */
export function BrowserQrScanner({
  isActive,
  isTorchOn,
  onScan,
  onError,
}: QrScannerProps): ReactNode {
  useEffect(
    () => (isActive ? phoneControls.qrScans.subscribe(onScan) : undefined),
    [isActive, onScan],
  );
  useEffect(() => phoneControls.cameraErrors.subscribe(onError), [onError]);
  const centerColor = isTorchOn ? '#a8a29e' : '#57534e';
  return (
    <div
      style={{
        position: 'absolute',
        inset: 0,
        background: `radial-gradient(${centerColor}, #1c1917)`,
      }}
    />
  );
}

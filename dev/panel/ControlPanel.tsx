import type { ReactNode } from 'react';
import { useStore } from '../../src/shared/utils/useStore';
import { getQrPayload } from '../devApi';
import type { PhoneControls, PhoneSettings } from '../standIns/phoneControls';

const EXPIRED_CODE_AGE_MINUTES = 11;

const SETTING_LABELS: [keyof PhoneSettings, string][] = [
  ['isAirplaneMode', 'Airplane mode'],
  ['isCameraDenied', 'Deny camera'],
  ['areNotificationsDenied', 'Deny notifications'],
];

export function ControlPanel({ controls }: { controls: PhoneControls }): ReactNode {
  const settings = useStore(controls.settings);
  const notifications = useStore(controls.notifications);
  const lastLaunch = useStore(controls.launches).at(-1);

  async function scanCode(ageMinutes: number): Promise<void> {
    controls.qrScans.emit(await getQrPayload(controls.siteId, ageMinutes));
  }

  return (
    <>
      <h2>Phone</h2>
      {SETTING_LABELS.map(([key, label]) => (
        <label key={key}>
          <input
            type="checkbox"
            checked={settings[key]}
            onChange={event => controls.updateSettings({ [key]: event.target.checked })}
          />
          {label}
        </label>
      ))}
      <button onClick={() => scanCode(0)}>Scan the current QR code</button>
      <button onClick={() => scanCode(EXPIRED_CODE_AGE_MINUTES)}>Scan an expired QR code</button>
      <button onClick={() => controls.smsCodes.emit('123456')}>Receive the verification SMS</button>
      {lastLaunch && (
        <>
          <h2>Opened or shared</h2>
          {lastLaunch.startsWith('http') ? (
            <a href={lastLaunch} target="_blank" rel="noreferrer">
              Open the file
            </a>
          ) : (
            <p>{lastLaunch}</p>
          )}
        </>
      )}
      {notifications.length > 0 && <h2>Notifications</h2>}
      {notifications.slice(-3).map(notification => (
        <button
          key={notification.alertId}
          onClick={() => controls.notificationPresses.emit(notification)}
        >
          {notification.title} <small>{notification.body}</small>
        </button>
      ))}
    </>
  );
}

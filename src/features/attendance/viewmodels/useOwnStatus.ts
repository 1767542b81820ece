import { useDevice } from '../../../shared/device/DeviceContext';
import { useQueuedWrites } from '../../../shared/sync/useQueue';
import { useServerClock } from '../../../shared/sync/useServerTime';
import { getOwnStatus, type OwnStatus } from '../services/ownStatus';
import { useAttendanceData, useCurrentTime } from './useAttendanceData';

/** For a worker, whose cache holds only their own rows. */
export function useOwnStatus(): OwnStatus {
  const { clock } = useDevice();
  const getServerTime = useServerClock();
  const data = useAttendanceData();
  const queuedScans = [
    ...useQueuedWrites('/attendance/check-in'),
    ...useQueuedWrites('/attendance/check-out'),
  ];
  const clockOffsetMs = getServerTime().getTime() - clock.now().getTime();
  return getOwnStatus({ ...data, queuedScans, clockOffsetMs, now: useCurrentTime() });
}

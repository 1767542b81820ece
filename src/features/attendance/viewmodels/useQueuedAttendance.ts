import { useDevice } from '../../../shared/device/DeviceContext';
import type { QueuedWriteOf } from '../../../shared/sync/queuedWrite';
import { useQueuedWrites } from '../../../shared/sync/useQueue';
import { useServerClock } from '../../../shared/sync/useServerTime';
import type { QueuedScan } from '../services/types';

interface QueuedAttendance {
  queuedScans: QueuedScan[];
  queuedReports: QueuedWriteOf<'/health-flags'>[];
  /** The server's clock minus the phone's. */
  clockOffsetMs: number;
}

/** The user's own scans and health reports that are in the queue. */
export function useQueuedAttendance(): QueuedAttendance {
  const { clock } = useDevice();
  const getServerTime = useServerClock();
  return {
    queuedScans: [
      ...useQueuedWrites('/attendance/check-in'),
      ...useQueuedWrites('/attendance/check-out'),
    ],
    queuedReports: useQueuedWrites('/health-flags'),
    clockOffsetMs: getServerTime().getTime() - clock.now().getTime(),
  };
}

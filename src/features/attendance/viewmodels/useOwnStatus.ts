import { getOwnStatus, type OwnStatus } from '../services/ownStatus';
import { useAttendanceData, useCurrentTime } from './useAttendanceData';
import { useQueuedAttendance } from './useQueuedAttendance';

/** For a worker, whose cache holds only their own rows. */
export function useOwnStatus(): OwnStatus {
  return getOwnStatus({ ...useAttendanceData(), ...useQueuedAttendance(), now: useCurrentTime() });
}

import { useStackNavigation } from '../../../shared/navigation/routes';
import { useSite } from '../../../shared/session/SessionContext';
import { useRecords, type LoadState } from '../../../shared/sync/useRecords';
import { useToday } from '../../../shared/sync/useServerTime';
import { usePhoneCall } from '../../calls';
import type { EntryMode } from '../services/manualEntry';
import { getOwnStatus } from '../services/ownStatus';
import { listPendingEntries, type PendingEntry } from '../services/pendingEntries';
import { buildWorkerDay, type WorkerDay } from '../services/workerDay';
import { useAttendanceData, useCurrentTime, useDateLoadState } from './useAttendanceData';
import { useQueuedAttendance } from './useQueuedAttendance';

export interface WorkerDayViewModel {
  /** Undefined until the date is loaded. */
  day?: WorkerDay;
  /** Empty for another member's day. */
  pendingEntries: PendingEntry[];
  today: string;
  isAdmin: boolean;
  loadState: LoadState;
  /** The entry that an administrator can make next. */
  nextEntryMode?: 'checkIn' | 'checkOut';
  /** Undefined for a worker's own day and for a member with no phone number. */
  callWorker?(): void;
  openEntry(mode: EntryMode): void;
}

function getNextEntryMode(
  { record, member }: WorkerDay,
  date: string,
): 'checkIn' | 'checkOut' | undefined {
  if (record && !record.checkOutAt) {
    return 'checkOut';
  }
  return record?.date === date || member.removedAt ? undefined : 'checkIn';
}

export function useWorkerDayViewModel(userId: string, date: string): WorkerDayViewModel {
  const navigation = useStackNavigation();
  const callPhone = usePhoneCall();
  const site = useSite();
  const isAdmin = site.role === 'admin';
  const today = useToday();
  const queued = useQueuedAttendance();
  const loadState = useDateLoadState(date);
  const { records, flags, scans } = useAttendanceData();
  const now = useCurrentTime();
  const isOwn = (row: { userId: string }): boolean => row.userId === userId;
  const member = useRecords('member').find(isOwn);
  const data = {
    records: records.filter(isOwn),
    flags: flags.filter(isOwn),
    scans: scans.filter(isOwn),
  };
  const day = member && loadState.isLoaded ? buildWorkerDay(member, data, date, now) : undefined;
  const ownWrites = userId === site.userId ? [...queued.queuedScans, ...queued.queuedReports] : [];
  const pendingEntries = listPendingEntries(ownWrites, date, queued.clockOffsetMs);
  const hasPendingScan = date === today && pendingEntries.some(({ kind }) => kind !== 'report');
  const phone = member?.phone;
  return {
    day:
      day && hasPendingScan
        ? { ...day, status: getOwnStatus({ ...data, ...queued, now }).status }
        : day,
    pendingEntries,
    today,
    isAdmin,
    loadState,
    nextEntryMode: isAdmin && day ? getNextEntryMode(day, date) : undefined,
    callWorker: isAdmin && phone ? () => callPhone(phone) : undefined,
    openEntry: mode =>
      navigation.navigate('AttendanceEntry', {
        userId,
        mode,
        date: (mode !== 'checkIn' && day?.record?.date) || date,
      }),
  };
}

import { useStackNavigation } from '../../../shared/navigation/routes';
import { useSite } from '../../../shared/session/SessionContext';
import { useRecords, type LoadState } from '../../../shared/sync/useRecords';
import { useToday } from '../../../shared/sync/useServerTime';
import { usePhoneCall } from '../../calls';
import type { EntryMode } from '../services/manualEntry';
import { buildWorkerDay, type WorkerDay } from '../services/workerDay';
import { useAttendanceData, useCurrentTime, useDateLoadState } from './useAttendanceData';

export interface WorkerDayViewModel {
  /** Undefined until the date is loaded. */
  day?: WorkerDay;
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
  const isAdmin = useSite().role === 'admin';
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
  const phone = member?.phone;
  return {
    day,
    today: useToday(),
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

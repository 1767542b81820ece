import { useMemo } from 'react';
import { useDevice } from '../../../shared/device/DeviceContext';
import { useSite } from '../../../shared/session/SessionContext';
import { useQueuedWrites } from '../../../shared/sync/useQueue';
import { useRecords } from '../../../shared/sync/useRecords';
import { useServerClock, useToday } from '../../../shared/sync/useServerTime';
import {
  getOpenFailures,
  mergeInspections,
  toQueuedInspection,
  type Inspection,
} from '../services/inspections';
import { getDistinctMachines } from '../services/machine';

/** Cached and queued inspections, newest first. */
export function useInspections(): Inspection[] {
  const records = useRecords('machineInspection');
  const members = useRecords('member');
  const writes = useQueuedWrites('/machine-inspections');
  const { userId: inspectorId } = useSite();
  const { clock } = useDevice();
  const getServerTime = useServerClock();
  return useMemo(() => {
    const context = {
      inspectorId,
      clockOffsetMs: getServerTime().getTime() - clock.now().getTime(),
      getMemberName: (userId: string) =>
        members.find(member => member.userId === userId)?.name ?? '',
    };
    return mergeInspections(
      records,
      writes.map(write => toQueuedInspection(write, context)),
    );
  }, [records, members, writes, inspectorId, clock, getServerTime]);
}

export interface MachineStatus {
  /** The inspections, of any date, for which a machine reads "Do not use". Newest first. */
  openFailures: Inspection[];
  /** Today's latest inspection of each machine. */
  todayInspections: Inspection[];
}

export function useMachineStatus(): MachineStatus {
  const inspections = useInspections();
  const today = useToday();
  return useMemo(
    () => ({
      openFailures: getOpenFailures(inspections),
      todayInspections: getDistinctMachines(inspections.filter(item => item.date === today)),
    }),
    [inspections, today],
  );
}

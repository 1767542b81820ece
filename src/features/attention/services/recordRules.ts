import { sortBy } from '../../../shared/utils/collections';
import { groupOpenScans, listMissedCheckOuts } from '../../attendance';
import { findWorkLog, getWorkLogDestination } from '../../signatures';
import { isOpen } from '../../stopWork';
import type { AttentionItem, SiteData } from './types';

export function listOpenStopWork({ stopWorkRequests }: SiteData): AttentionItem[] {
  return stopWorkRequests.filter(isOpen).map(request => ({
    category: 'stopWork',
    id: request.id,
    request,
    destination: { name: 'StopWorkDetail', params: { requestId: request.id } },
  }));
}

export function listFlagsWithoutFollowUp({ healthFlags }: SiteData): AttentionItem[] {
  const flags = healthFlags.filter(flag => !flag.followUpAt);
  return sortBy(flags, flag => Date.parse(flag.correctedAt), 'desc').map(flag => ({
    category: 'healthFlag',
    id: flag.id,
    flag,
    destination: { name: 'HealthFollowUp', params: { flagId: flag.id } },
  }));
}

export function listFailedMachines({ machineStatus }: SiteData): AttentionItem[] {
  return machineStatus.openFailures.map(inspection => ({
    category: 'failedMachine',
    id: inspection.id,
    inspection,
    destination: { name: 'MachineInspection', params: { inspectionId: inspection.id } },
  }));
}

export function listOpenScans({ refusedScans }: SiteData): AttentionItem[] {
  return groupOpenScans(refusedScans).map(scanGroup => ({
    category: 'refusedScan',
    id: `${scanGroup.userId} ${scanGroup.date}`,
    scanGroup,
    destination: { name: 'WorkerDay', params: { userId: scanGroup.userId, date: scanGroup.date } },
  }));
}

export function listMissingCheckOuts({ attendance, now }: SiteData): AttentionItem[] {
  return sortBy(listMissedCheckOuts(attendance, now), record => record.checkInAt, 'desc').map(
    record => ({
      category: 'noCheckOut',
      id: record.id,
      record,
      destination: { name: 'WorkerDay', params: { userId: record.userId, date: record.date } },
    }),
  );
}

/** A draft is not a TBM yet: nobody has been asked to sign it. */
export function listWorksWithoutTbm(data: SiteData): AttentionItem[] {
  return data.todayWorks
    .map(work => ({ work, log: findWorkLog(data.signedDocuments, work.id) }))
    .filter(({ log }) => !log || log.status === 'draft')
    .map(({ work, log }) => ({
      category: 'workWithoutTbm',
      id: work.id,
      work,
      hasDraft: log !== undefined,
      destination: getWorkLogDestination(data.signedDocuments, work),
    }));
}

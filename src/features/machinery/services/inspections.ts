import type { RecordOf } from '../../../shared/api/types';
import type { QueuedWriteOf } from '../../../shared/sync/queuedWrite';
import { sortBy } from '../../../shared/utils/collections';
import { getSiteDate } from '../../../shared/utils/siteTime';
import { findByMachine, getDistinctMachines, type Machine } from './machine';

export type InspectionWrite = QueuedWriteOf<'/machine-inspections'>;

/** A submitted inspection, from the server or from this phone's queue. */
export interface Inspection extends Omit<RecordOf<'machineInspection'>, 'version' | 'receivedAt'> {
  /** The write, pending or refused, that the server has not accepted. */
  queuedWrite?: Pick<InspectionWrite, 'refusalCode'>;
}

export type InspectionItem = Inspection['items'][number];
export type InspectionStatus = 'passed' | 'doNotUse' | 'cleared';

interface QueueContext {
  inspectorId: string;
  /** The server's clock minus the phone's. */
  clockOffsetMs: number;
  getMemberName(userId: string): string;
}

export function hasFailedItem(items: readonly { result: string | null }[]): boolean {
  return items.some(item => item.result === 'fail');
}

export function toQueuedInspection(
  { body, refusalCode }: InspectionWrite,
  { inspectorId, clockOffsetMs, getMemberName }: QueueContext,
): Inspection {
  return {
    ...body,
    status: 'done',
    date: getSiteDate(new Date(Date.parse(body.occurredAt) + clockOffsetMs)),
    operatorName: getMemberName(body.operatorUserId),
    inspectorId,
    inspectorName: getMemberName(inspectorId),
    hasFailure: hasFailedItem(body.items),
    reinspectionOfId: body.reinspectionOfId ?? null,
    clearedById: null,
    queuedWrite: { refusalCode },
  };
}

/** Returns both kinds, newest first. A pending reinspection that passed clears its failures. */
export function mergeInspections(
  records: readonly Inspection[],
  queued: readonly Inspection[],
): Inspection[] {
  const inspectionById = new Map([...queued, ...records].map(item => [item.id, item]));
  const passes = queued.filter(item => !item.queuedWrite?.refusalCode && !item.hasFailure);
  for (const pass of passes) {
    let failure = inspectionById.get(pass.reinspectionOfId ?? '');
    while (failure && !failure.clearedById) {
      inspectionById.set(failure.id, { ...failure, clearedById: pass.id });
      failure = inspectionById.get(failure.reinspectionOfId ?? '');
    }
  }
  return sortBy([...inspectionById.values()], item => Date.parse(item.occurredAt), 'desc');
}

export function getInspectionStatus({ hasFailure, clearedById }: Inspection): InspectionStatus {
  if (!hasFailure) {
    return 'passed';
  }
  return clearedById ? 'cleared' : 'doNotUse';
}

/** Returns the uncleared failures that no later failure repeats: the ones to reinspect. */
export function getOpenFailures(inspections: readonly Inspection[]): Inspection[] {
  const failures = inspections.filter(item => getInspectionStatus(item) === 'doNotUse');
  const repeatedIds = new Set(failures.map(failure => failure.reinspectionOfId));
  return failures.filter(failure => !repeatedIds.has(failure.id));
}

/** Returns the last work day's machines that are not in `addedMachines`, in inspection order. */
export function getPreviousMachines(
  inspections: readonly Inspection[],
  today: string,
  addedMachines: readonly Machine[],
): Inspection[] {
  const previousDate = inspections.find(item => item.date < today)?.date;
  return getDistinctMachines(inspections.filter(item => item.date === previousDate))
    .filter(item => !findByMachine(addedMachines, item))
    .reverse();
}

import { sortBy } from '../utils/collections';
import { isUploadNext, type QueuedWrite } from './queuedWrite';

/** Android opens 5 connections per host; these leave room for an urgent write and the feed. */
const MAX_CONCURRENT_STEPS = { upload: 1, record: 2 };

export type StepKind = keyof typeof MAX_CONCURRENT_STEPS;

export function getStepKind(write: QueuedWrite): StepKind {
  return isUploadNext(write) ? 'upload' : 'record';
}

/**
 * Returns the writes whose next step can start, urgent ones first. Uploads and records have
 * separate limits, so an upload never delays a record.
 */
export function selectReadyWrites(
  writes: readonly QueuedWrite[],
  activeSteps: ReadonlyMap<string, StepKind>,
  isBackingOff: (id: string) => boolean,
): QueuedWrite[] {
  const blockedSequenceKeys = new Set<string>();
  const unblocked = writes.filter(({ id, refusalCode, sequenceKey, isRecordAccepted }) => {
    if (refusalCode) {
      return false;
    }
    if (sequenceKey && !isRecordAccepted) {
      if (blockedSequenceKeys.has(sequenceKey)) {
        return false;
      }
      blockedSequenceKeys.add(sequenceKey);
    }
    return !activeSteps.has(id) && !isBackingOff(id);
  });

  const stepCounts = { upload: 0, record: 0 };
  activeSteps.forEach(kind => (stepCounts[kind] += 1));
  return sortBy(unblocked, write => (write.isUrgent ? 0 : 1)).filter(write => {
    const kind = getStepKind(write);
    stepCounts[kind] += 1;
    return (write.isUrgent && kind === 'record') || stepCounts[kind] <= MAX_CONCURRENT_STEPS[kind];
  });
}

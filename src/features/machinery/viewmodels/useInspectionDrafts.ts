import { useMemo } from 'react';
import { useDraft } from '../../../shared/forms/useDraft';
import { useQueuedWrites } from '../../../shared/sync/useQueue';
import { useRecords } from '../../../shared/sync/useRecords';
import { useToday } from '../../../shared/sync/useServerTime';
import { useSiteList } from '../../lists';
import { createDraft, toCorrectionDraft, type InspectionDraft } from '../services/drafts';
import type { Inspection, InspectionWrite } from '../services/inspections';
import { findByMachine, type Machine } from '../services/machine';
import { useMachineStatus } from './useInspections';

interface InspectionDrafts {
  drafts: InspectionDraft[];
  /** The draft of a machine with an open failure is its reinspection. */
  addDraft(machine: Machine, failure?: Inspection): InspectionDraft;
  updateDraft(
    draft: InspectionDraft,
    getChanges: (current: InspectionDraft) => Partial<InspectionDraft>,
  ): void;
  removeDraft(id: string): void;
}

function useStoredDrafts(): ReturnType<typeof useDraft<InspectionDraft[]>> {
  return useDraft<InspectionDraft[]>('machineInspections');
}

export function useInspectionDrafts(): InspectionDrafts {
  const [storedDrafts = [], saveDrafts] = useStoredDrafts();
  const records = useRecords('machineInspection');
  const writes = useQueuedWrites('/machine-inspections');
  const machineTypes = useSiteList('machineTypes');
  const { openFailures } = useMachineStatus();
  const today = useToday();
  // A draft outlives its submission during a correction, or if the app is killed in between.
  const submittedIds = new Set(
    [...records, ...writes.map(write => write.body)].map(({ id }) => id),
  );

  return {
    drafts: storedDrafts.filter(draft => !submittedIds.has(draft.id)),
    addDraft(machine, failure = findByMachine(openFailures, machine)) {
      const draft = createDraft(machine, machineTypes, {
        startDate: today,
        reinspectionOfId: failure?.id,
      });
      saveDrafts((drafts = []) => [...drafts, draft]);
      return draft;
    },
    updateDraft: (draft, getChanges) =>
      saveDrafts((drafts = []) =>
        (drafts.some(({ id }) => id === draft.id) ? drafts : [...drafts, draft]).map(current =>
          current.id === draft.id ? { ...current, ...getChanges(current) } : current,
        ),
      ),
    removeDraft: id => saveDrafts(drafts => drafts?.filter(draft => draft.id !== id)),
  };
}

/** The refused submission of inspection `id`, if there is one. */
export function useRefusedWrite(id: string | undefined): InspectionWrite | undefined {
  return useQueuedWrites('/machine-inspections').find(
    write => write.refusalCode && write.body.id === id,
  );
}

/** A stored draft, or a refused submission in the shape of one. */
export function useInspectionDraft(id: string | undefined): InspectionDraft | undefined {
  const [storedDrafts] = useStoredDrafts();
  const refusedWrite = useRefusedWrite(id);
  const correction = useMemo(() => refusedWrite && toCorrectionDraft(refusedWrite), [refusedWrite]);
  return storedDrafts?.find(draft => draft.id === id) ?? correction;
}

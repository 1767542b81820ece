import { useStackNavigation } from '../../../shared/navigation/routes';
import type { Inspection } from '../services/inspections';
import { findByMachine } from '../services/machine';
import { useInspectionDrafts } from './useInspectionDrafts';
import { useMachineStatus } from './useInspections';

/** Returns a function that opens the checklist of a failed machine, in its draft if it has one. */
export function useStartReinspection(): (inspection: Inspection) => void {
  const navigation = useStackNavigation();
  const { openFailures } = useMachineStatus();
  const { drafts, addDraft, updateDraft } = useInspectionDrafts();
  return inspection => {
    // If a failed reinspection repeats `inspection`, that one is the failure to clear.
    const failure =
      openFailures.find(({ id }) => id === inspection.id) ??
      findByMachine(openFailures, inspection) ??
      inspection;
    const draft = findByMachine(drafts, failure) ?? addDraft(failure, failure);
    updateDraft(draft, () => ({ reinspectionOfId: failure.id }));
    navigation.navigate('MachineChecklist', { draftId: draft.id });
  };
}

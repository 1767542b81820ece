import { useState, type ReactNode } from 'react';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { ChecklistForm } from '../components/ChecklistForm';
import { InspectionNotFound } from '../components/InspectionNotFound';
import { useInspectionDraft } from '../viewmodels/useInspectionDrafts';

export function MachineChecklistScreen({ route }: ScreenProps<'MachineChecklist'>): ReactNode {
  const storedDraft = useInspectionDraft(route.params.draftId);
  // Keeps the answers on screen while it closes after the draft is submitted or deleted.
  const [lastDraft, setLastDraft] = useState(storedDraft);
  if (storedDraft && storedDraft !== lastDraft) {
    setLastDraft(storedDraft);
  }
  return lastDraft ? <ChecklistForm draft={lastDraft} /> : <InspectionNotFound />;
}

import type { ReactNode } from 'react';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { InspectionDetail } from '../components/InspectionDetail';
import { InspectionNotFound } from '../components/InspectionNotFound';
import { useInspectionViewModel } from '../viewmodels/useInspectionViewModel';

export function MachineInspectionScreen({ route }: ScreenProps<'MachineInspection'>): ReactNode {
  const { inspection, loadState } = useInspectionViewModel(route.params.inspectionId);
  return inspection ? (
    <InspectionDetail inspection={inspection} loadState={loadState} />
  ) : (
    <InspectionNotFound loadState={loadState} />
  );
}

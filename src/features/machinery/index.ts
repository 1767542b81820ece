import type { Feature } from '../../shared/feature/feature';
import { MachineryTile } from './components/MachineryTile';
import { OperatorBanners } from './components/OperatorBanners';
import { alertPresenters, inspectionWritePresenter } from './presenters';
import './routes';
import { MachineChecklistScreen } from './screens/MachineChecklistScreen';
import { MachineFormScreen } from './screens/MachineFormScreen';
import { MachineInspectionScreen } from './screens/MachineInspectionScreen';
import { MachineryScreen } from './screens/MachineryScreen';
import { OperatorPickerScreen } from './screens/OperatorPickerScreen';

export type { Inspection } from './services/inspections';
export { getMachineLabel } from './services/labels';
export { useMachineStatus, type MachineStatus } from './viewmodels/useInspections';

export const machineryFeature: Feature = {
  screens: [
    { name: 'Machinery', component: MachineryScreen, access: 'admin' },
    { name: 'MachineForm', component: MachineFormScreen, access: 'admin' },
    { name: 'OperatorPicker', component: OperatorPickerScreen, access: 'admin' },
    { name: 'MachineChecklist', component: MachineChecklistScreen, access: 'admin' },
    { name: 'MachineInspection', component: MachineInspectionScreen, access: 'member' },
  ],
  slots: { adminTiles: [MachineryTile], workerBanners: [OperatorBanners] },
  alerts: alertPresenters,
  queuedWrites: { '/machine-inspections': inspectionWritePresenter },
};

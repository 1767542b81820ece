import type { Feature } from '../../shared/feature/feature';
import { AdminBanner, AdminCount, AdminTile } from './components/AdminHomeSlots';
import { DangerButton, WorkerBanners, WorkerLink } from './components/WorkerHomeSlots';
import './routes';
import { StopWorkDetailScreen } from './screens/StopWorkDetailScreen';
import { StopWorkFormScreen } from './screens/StopWorkFormScreen';
import { StopWorkListScreen } from './screens/StopWorkListScreen';
import { alertPresenters, queuedWritePresenters } from './services/presenters';

export { describeAge, isOpen, type StopWorkRequest } from './services/requests';
export { useRequests } from './viewmodels/useRequests';

export const stopWorkFeature: Feature = {
  screens: [
    { name: 'StopWorkForm', component: StopWorkFormScreen, access: 'member' },
    { name: 'StopWorkList', component: StopWorkListScreen, access: 'member' },
    { name: 'StopWorkDetail', component: StopWorkDetailScreen, access: 'member' },
  ],
  slots: {
    adminCounts: [AdminCount],
    adminBanners: [AdminBanner],
    adminSecondaryTiles: [AdminTile],
    workerBanners: [WorkerBanners],
    workerLinks: [WorkerLink],
    workerFooter: [DangerButton],
  },
  alerts: alertPresenters,
  queuedWrites: queuedWritePresenters,
};

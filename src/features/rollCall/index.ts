import type { Feature } from '../../shared/feature/feature';
import { AdminBanner, AdminTile } from './components/AdminHomeSlots';
import { AnswerPrompt, WorkerBanner } from './components/WorkerHomeSlots';
import './routes';
import { RollCallAnswerScreen } from './screens/RollCallAnswerScreen';
import { RollCallBoardScreen } from './screens/RollCallBoardScreen';
import { RollCallHistoryScreen } from './screens/RollCallHistoryScreen';
import { alertPresenters, queuedWritePresenters } from './services/presenters';

export const rollCallFeature: Feature = {
  screens: [
    { name: 'RollCallHistory', component: RollCallHistoryScreen, access: 'admin' },
    { name: 'RollCallBoard', component: RollCallBoardScreen, access: 'admin' },
    { name: 'RollCallAnswer', component: RollCallAnswerScreen, access: 'member' },
  ],
  slots: {
    adminBanners: [AdminBanner],
    adminSecondaryTiles: [AdminTile],
    workerBanners: [WorkerBanner],
    background: [AnswerPrompt],
  },
  alerts: alertPresenters,
  queuedWrites: queuedWritePresenters,
};

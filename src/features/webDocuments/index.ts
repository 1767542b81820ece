import './routes';
import type { Feature } from '../../shared/feature/feature';
import { DocumentsTile } from './components/DocumentsTile';
import { TodayDocuments } from './components/TodayDocuments';
import { WebDocumentScreen } from './screens/WebDocumentScreen';
import { WebDocumentsScreen } from './screens/WebDocumentsScreen';

export { RiskRowItem } from './components/RiskRowItem';
export { WebDocumentLink } from './components/WebDocumentLink';

export { useWorkPlans } from './viewmodels/useWorkPlans';

export const webDocumentsFeature: Feature = {
  screens: [
    { name: 'WebDocuments', component: WebDocumentsScreen, access: 'member' },
    { name: 'WebDocument', component: WebDocumentScreen, access: 'member' },
  ],
  slots: { workerSections: [TodayDocuments], adminSecondaryTiles: [DocumentsTile] },
};

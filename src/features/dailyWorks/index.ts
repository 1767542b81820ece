import './routes';
import type { Feature } from '../../shared/feature/feature';
import { TodayWorks } from './components/TodayWorks';
import { DailyWorkFormScreen } from './screens/DailyWorkFormScreen';
import { DailyWorksScreen } from './screens/DailyWorksScreen';

export { WorkRow } from './components/WorkRow';
export { useDailyWorks, useDailyWorksLoadState } from './viewmodels/useDailyWorks';

export const dailyWorksFeature: Feature = {
  screens: [
    { name: 'DailyWorks', component: DailyWorksScreen, access: 'admin' },
    { name: 'DailyWorkForm', component: DailyWorkFormScreen, access: 'admin' },
  ],
  slots: { adminSections: [TodayWorks] },
};

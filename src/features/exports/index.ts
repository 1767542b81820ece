import i18next from 'i18next';
import type { AlertPresenter, Feature } from '../../shared/feature/feature';
import { formatDateRange } from '../../shared/utils/dateRanges';
import { joinDetails } from '../../shared/utils/text';
import { ExportsRow } from './components/ExportsRow';
import './routes';
import { ExportFormScreen } from './screens/ExportFormScreen';
import { ExportsScreen } from './screens/ExportsScreen';

function createAlertPresenter(status: 'ready' | 'failed'): AlertPresenter {
  return {
    icon: status === 'ready' ? 'download' : 'alert-circle',
    tone: status === 'ready' ? 'success' : 'danger',
    describeAlert: ({ parameters: { format, firstDate = '', lastDate = '' } }) => ({
      title: i18next.t(`exports:alerts.${status}`),
      body: joinDetails(
        i18next.t(`exports:formats.${format === 'pdf' ? 'pdf' : 'xlsx'}.title`),
        formatDateRange(firstDate, lastDate),
      ),
    }),
    getDestination: () => ({ name: 'Exports' }),
  };
}

export const exportsFeature: Feature = {
  screens: [
    { name: 'Exports', component: ExportsScreen, access: 'admin' },
    { name: 'ExportForm', component: ExportFormScreen, access: 'admin' },
  ],
  slots: { adminLinks: [ExportsRow] },
  alerts: {
    exportReady: createAlertPresenter('ready'),
    exportFailed: createAlertPresenter('failed'),
  },
};

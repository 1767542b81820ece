import i18next from 'i18next';
import type { AlertPresenter, Feature } from '../../shared/feature/feature';
import { ExportsTile } from './components/ExportsTile';
import './routes';
import { ExportFormScreen } from './screens/ExportFormScreen';
import { ExportsScreen } from './screens/ExportsScreen';
import { formatRange } from './services/dateRanges';

function createAlertPresenter(status: 'ready' | 'failed'): AlertPresenter {
  return {
    icon: status === 'ready' ? 'download' : 'alert-circle',
    tone: status === 'ready' ? 'success' : 'danger',
    describeAlert: ({ parameters: { format, firstDate = '', lastDate = '' } }) => ({
      title: i18next.t(`exports:alerts.${status}`),
      body: [
        i18next.t(`exports:formats.${format === 'pdf' ? 'pdf' : 'xlsx'}.title`),
        formatRange({ firstDate, lastDate }),
      ].join(' · '),
    }),
    getDestination: () => ({ name: 'Exports' }),
  };
}

export const exportsFeature: Feature = {
  screens: [
    { name: 'Exports', component: ExportsScreen, access: 'admin' },
    { name: 'ExportForm', component: ExportFormScreen, access: 'admin' },
  ],
  slots: { adminSecondaryTiles: [ExportsTile] },
  alerts: {
    exportReady: createAlertPresenter('ready'),
    exportFailed: createAlertPresenter('failed'),
  },
};

import i18next from 'i18next';
import type { AlertPresenter, QueuedWritePresenter } from '../../shared/feature/feature';
import { joinDetails } from '../../shared/utils/text';
import { getMachineLabel } from './services/labels';

const getDestination: AlertPresenter['getDestination'] = ({ recordId }) => ({
  name: 'MachineInspection',
  params: { inspectionId: recordId },
});

export const alertPresenters: Record<string, AlertPresenter> = {
  machineFailed: {
    icon: 'slash',
    tone: 'danger',
    isUrgent: true,
    describeAlert: ({ parameters }) => ({
      title: i18next.t('machinery:alerts.failedTitle'),
      body: i18next.t('machinery:alerts.failedBody', { regNo: parameters.regNo }),
    }),
    getDestination,
  },
  machineCleared: {
    icon: 'check-circle',
    tone: 'success',
    describeAlert: ({ parameters }) => ({
      title: i18next.t('machinery:clearedTitle'),
      body: i18next.t('machinery:alerts.clearedBody', { regNo: parameters.regNo }),
    }),
    getDestination,
  },
};

export const inspectionWritePresenter: QueuedWritePresenter<'/machine-inspections'> = {
  icon: 'truck',
  describeWrite: ({ body }) => ({
    title: i18next.t('machinery:inspection'),
    detail: joinDetails(getMachineLabel(body), body.regNo),
  }),
  getCorrectionDestination: ({ body }) => ({
    name: 'MachineChecklist',
    params: { draftId: body.id },
  }),
};

import i18next from 'i18next';
import type { AlertPresenter, Feature } from '../../../shared/feature/feature';
import { getDisplayName } from '../../../shared/i18n/displayName';
import { joinDetails } from '../../../shared/utils/text';
import { REQUESTS_PATH, STATUS_STYLES } from './requests';

const getDestination: AlertPresenter['getDestination'] = ({ recordId }) => ({
  name: 'StopWorkDetail',
  params: { requestId: recordId },
});

function createUpdatePresenter(update: 'acknowledged' | 'responded' | 'resolved'): AlertPresenter {
  return {
    ...STATUS_STYLES[update === 'resolved' ? 'resolved' : 'acknowledged'],
    describeAlert: ({ parameters }) => ({
      title: i18next.t(`stopWork:alerts.${update}`),
      body: joinDetails(parameters.location),
    }),
    getDestination,
  };
}

export const alertPresenters: Feature['alerts'] = {
  stopWorkRequested: {
    icon: 'alert-octagon',
    tone: 'danger',
    isUrgent: true,
    describeAlert: ({ parameters }) => ({
      title: i18next.t('stopWork:title'),
      body: joinDetails(getDisplayName(parameters.name), parameters.location),
    }),
    getDestination,
  },
  stopWorkAcknowledged: createUpdatePresenter('acknowledged'),
  stopWorkResponded: createUpdatePresenter('responded'),
  stopWorkResolved: createUpdatePresenter('resolved'),
};

export const queuedWritePresenters: Feature['queuedWrites'] = {
  [REQUESTS_PATH]: {
    icon: 'alert-octagon',
    describeWrite: ({ body, isRecordAccepted }) => ({
      title: i18next.t(isRecordAccepted ? 'stopWork:queuedPhotos' : 'stopWork:title'),
      detail: joinDetails(body.location, body.description),
    }),
    getCorrectionDestination: ({ id, isRecordAccepted }) =>
      isRecordAccepted ? undefined : { name: 'StopWorkForm', params: { replacesId: id } },
  },
};

import i18next from 'i18next';
import type { AlertPresenter, Feature } from '../../../shared/feature/feature';
import { getDisplayName } from '../../../shared/i18n/displayName';
import { joinDetails } from '../../../shared/utils/text';
import { END_PATH, KIND_TONES, MARK_PATH, START_PATH, type RollCallKind } from './rollCalls';

const getDestination: AlertPresenter['getDestination'] = ({ recordId }, role) => ({
  name: role === 'admin' ? 'RollCallBoard' : 'RollCallAnswer',
  params: { rollCallId: recordId },
});

function createStartPresenter(kind: RollCallKind): AlertPresenter {
  return {
    icon: 'log-out',
    tone: KIND_TONES[kind],
    isUrgent: true,
    describeAlert: () => ({
      title: i18next.t(`rollCall:answer.heading.${kind}`),
      body: i18next.t('rollCall:answer.instruction'),
    }),
    getDestination,
  };
}

export const alertPresenters: Feature['alerts'] = {
  evacuationStarted: createStartPresenter('real'),
  evacuationDrillStarted: createStartPresenter('drill'),
  rollCallHelpRequested: {
    icon: 'alert-octagon',
    tone: 'danger',
    isUrgent: true,
    describeAlert: ({ parameters }) => ({
      title: joinDetails(i18next.t('rollCall:group.needsHelp'), getDisplayName(parameters.name)),
      body: i18next.t('rollCall:title'),
    }),
    getDestination,
  },
  rollCallReceivedLate: {
    icon: 'clock',
    tone: 'warning',
    describeAlert: ({ parameters }) => ({
      title: i18next.t('rollCall:alerts.receivedLate'),
      body: i18next.t('rollCall:alerts.receivedLateBody', {
        name: getDisplayName(parameters.name),
      }),
    }),
    getDestination,
  },
  rollCallEnded: {
    icon: 'check',
    tone: 'neutral',
    describeAlert: () => ({
      title: i18next.t('rollCall:answer.endedTitle'),
      body: i18next.t('rollCall:answer.endedMessage'),
    }),
    getDestination,
  },
};

export const queuedWritePresenters: Feature['queuedWrites'] = {
  [START_PATH]: {
    icon: 'log-out',
    describeWrite: ({ body }) => ({
      title: i18next.t('rollCall:title'),
      detail: i18next.t(`rollCall:kind.${body.kind}`),
    }),
  },
  [MARK_PATH]: {
    icon: 'user-check',
    describeWrite: ({ body: { status } }) => ({
      title: i18next.t('rollCall:title'),
      detail: i18next.t(`rollCall:group.${status === 'unconfirmed' ? 'missing' : status}`),
    }),
  },
  [END_PATH]: {
    icon: 'check',
    describeWrite: () => ({ title: i18next.t('rollCall:end.button') }),
  },
};

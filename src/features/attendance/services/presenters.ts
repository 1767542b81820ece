import i18next from 'i18next';
import type { AlertPresenter, Feature } from '../../../shared/feature/feature';
import { getDisplayName } from '../../../shared/i18n/displayName';
import { getSiteDate } from '../../../shared/utils/siteTime';
import { describeEntry } from './pendingEntries';

/** One text for both kinds, because a lock screen must not tell an illness from an injury. */
const healthAlertPresenter: AlertPresenter = {
  icon: 'flag',
  tone: 'danger',
  isUrgent: true,
  describeAlert: ({ parameters }) => ({
    title: i18next.t('attendance:alerts.title'),
    body: i18next.t('attendance:alerts.body', {
      workerName: getDisplayName(parameters.workerName),
    }),
  }),
  getDestination: ({ parameters, createdAt }) => ({
    name: 'WorkerDay',
    params: { userId: parameters.userId ?? '', date: parameters.date ?? getSiteDate(createdAt) },
  }),
};

export const alertPresenters = {
  abnormalHealth: healthAlertPresenter,
  injury: healthAlertPresenter,
};

export const queuedWritePresenters: Feature['queuedWrites'] = {
  '/attendance/check-in': {
    icon: 'log-in',
    describeWrite: ({ body }) => describeEntry(body),
    getCorrectionDestination: ({ id, refusalCode }) =>
      refusalCode === 'invalid_site_code'
        ? { name: 'CheckIn', params: { replacesId: id } }
        : undefined,
  },
  '/attendance/check-out': {
    icon: 'log-out',
    describeWrite: ({ body }) => describeEntry(body),
    getCorrectionDestination: ({ id, refusalCode }) =>
      refusalCode === 'invalid_site_code'
        ? { name: 'CheckOut', params: { replacesId: id } }
        : undefined,
  },
  '/health-flags': {
    icon: 'thermometer',
    describeWrite: ({ body }) => describeEntry(body),
  },
};

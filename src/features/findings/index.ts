import i18next from 'i18next';
import type { Feature } from '../../shared/feature/feature';
import { FindingsTile } from './components/FindingsTile';
import './routes';
import { FindingDetailScreen } from './screens/FindingDetailScreen';
import { FindingFormScreen } from './screens/FindingFormScreen';
import { FindingResolutionScreen } from './screens/FindingResolutionScreen';
import { FindingsScreen } from './screens/FindingsScreen';

export const findingsFeature: Feature = {
  screens: [
    { name: 'Findings', component: FindingsScreen, access: 'admin' },
    { name: 'FindingForm', component: FindingFormScreen, access: 'admin' },
    { name: 'FindingDetail', component: FindingDetailScreen, access: 'admin' },
    { name: 'FindingResolution', component: FindingResolutionScreen, access: 'admin' },
  ],
  slots: { adminTiles: [FindingsTile] },
  queuedWrites: {
    '/findings': {
      icon: 'alert-triangle',
      describeWrite: ({ body }) => ({ title: i18next.t('findings:finding'), detail: body.hazard }),
      getCorrectionDestination: ({ id }) => ({ name: 'FindingForm', params: { writeId: id } }),
    },
    '/findings/{id}/resolve': {
      icon: 'check-circle',
      describeWrite: ({ body }) => ({
        title: i18next.t('findings:resolveTitle'),
        detail: body.resolution,
      }),
      getCorrectionDestination: ({ params, refusalCode }) =>
        refusalCode === 'finding_already_resolved' || refusalCode === 'not_found'
          ? undefined
          : { name: 'FindingResolution', params: { findingId: params.id } },
    },
  },
};

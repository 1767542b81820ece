import { alertsFeature } from '../features/alerts';
import { credentialsFeature } from '../features/credentials';
import { dailyWorksFeature } from '../features/dailyWorks';
import { findingsFeature } from '../features/findings';
import { homeFeature } from '../features/home';
import { queueFeature } from '../features/queue';
import { reportsFeature } from '../features/reports';
import { webDocumentsFeature } from '../features/webDocuments';
import type { Feature } from '../shared/feature/feature';

/** The components of a slot render in this order. */
export const features: Feature[] = [
  credentialsFeature,
  alertsFeature,
  queueFeature,
  homeFeature,
  webDocumentsFeature,
  dailyWorksFeature,
  findingsFeature,
  reportsFeature,
];

import { alertsFeature } from '../features/alerts';
import { homeFeature } from '../features/home';
import { queueFeature } from '../features/queue';
import { webDocumentsFeature } from '../features/webDocuments';
import type { Feature } from '../shared/feature/feature';

/** The components of a slot render in this order. */
export const features: Feature[] = [alertsFeature, queueFeature, homeFeature, webDocumentsFeature];

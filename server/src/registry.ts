import { features } from './features.js';
import { createSyncRoute } from './features/sync/index.js';

const recordTypes = features.flatMap(feature => feature.recordTypes ?? []);

export const routes = [
  ...features.flatMap(feature => feature.routes),
  createSyncRoute(recordTypes),
];
export const jobs = features.flatMap(feature => feature.jobs ?? []);
export const commands = features.flatMap(feature => feature.commands ?? []);

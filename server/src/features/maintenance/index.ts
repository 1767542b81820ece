import type { Feature } from '../../feature.js';
import { deleteExpiredRowsJob } from './deleteExpiredRows.js';
import { finishRestoreCommand } from './finishRestore.js';

export const maintenanceFeature: Feature = {
  routes: [],
  jobs: [deleteExpiredRowsJob],
  commands: [finishRestoreCommand],
};

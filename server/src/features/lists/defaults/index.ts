import type { ListEntry, ListKind } from '../tables.js';
import { defaultJobs } from './jobs.js';
import { defaultMachineTypes } from './machineTypes.js';
import { defaultWorkTypes } from './workTypes.js';

export const defaultLists: Record<ListKind, ListEntry[]> = {
  crews: [],
  jobs: defaultJobs,
  workTypes: defaultWorkTypes,
  machineTypes: defaultMachineTypes,
};

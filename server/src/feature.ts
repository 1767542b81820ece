import type { Command } from './command.js';
import type { Route } from './http/route.js';
import type { Job } from './jobs/job.js';
import type { RecordType } from './records/recordType.js';

/** What a directory under `features/` contributes to the server. */
export interface Feature {
  routes: Route[];
  /** Record types that the change feed delivers to phones. */
  recordTypes?: RecordType[];
  jobs?: Job[];
  commands?: Command[];
}

import { accountExamples } from './accounts.js';
import { attendanceExamples } from './attendance.js';
import { exportExamples } from './exports.js';
import { fileExamples } from './files.js';
import { memberExamples } from './members.js';
import { safetyRecordExamples } from './safetyRecords.js';
import { signedDocumentExamples } from './signedDocuments.js';
import { workExamples } from './works.js';

export { operations, sendRequest } from './operations.js';

/**
 * One example per operation id of `openapi.json`. An example prepares what its route needs over
 * HTTP, and returns a valid request for `sendRequest`: `{ caller, params, query, body, file }`.
 *
 * Its argument is `{ siteId, admin, worker, otherWorker, integration, anonymous, now,
 * readVerificationCode }`, and `caller` names one of those clients. A member is a `createClient`
 * result with `siteId`, `userId` and `membershipId`. `now` is the server's time, as a `Date`.
 * A server with no job runner also passes `runJobs`.
 *
 * An example or its request can check in, remove or sign out `worker` and `otherWorker`, so each
 * call needs two new workers with health consent. The other arguments can be reused.
 */
export const routeExamples = {
  ...accountExamples,
  ...memberExamples,
  ...fileExamples,
  ...attendanceExamples,
  ...safetyRecordExamples,
  ...workExamples,
  ...signedDocumentExamples,
  ...exportExamples,
};

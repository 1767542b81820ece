import { defineProblem } from '../../http/problem.js';

export const alreadyAcknowledged = defineProblem(
  409,
  'stop_work_already_acknowledged',
  'The request is already acknowledged',
);
export const notAcknowledged = defineProblem(
  409,
  'stop_work_not_acknowledged',
  'The request is not acknowledged yet',
);
export const alreadyResolved = defineProblem(
  409,
  'stop_work_already_resolved',
  'The request is already resolved',
);

import { defineProblem } from '../../http/problem.js';

export const workPlanUnavailable = defineProblem(
  400,
  'work_plan_unavailable',
  'workPlanId is not a work plan that is valid on the date of the work',
);
export const workHasTbmLog = defineProblem(
  409,
  'work_has_tbm_log',
  'The work has a TBM log that is in signing or locked',
);

import { defineProblem } from '../../http/problem.js';

export const invalidReinspection = defineProblem(
  400,
  'invalid_reinspection',
  'reinspectionOfId is not a failed inspection of this machine',
);

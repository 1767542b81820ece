import { defineProblem } from '../../http/problem.js';

export const helpNotCleared = defineProblem(
  409,
  'help_not_cleared',
  'Only an administrator can clear a request for help',
);

import { defineProblem } from '../../http/problem.js';

export const findingAlreadyResolved = defineProblem(
  409,
  'finding_already_resolved',
  'The finding is already resolved',
);
export const notFindingAuthor = defineProblem(
  403,
  'not_finding_author',
  'Only its author can delete a finding',
);

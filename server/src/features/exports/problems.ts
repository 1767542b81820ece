import { defineProblem } from '../../http/problem.js';

export const invalidExportRange = defineProblem(
  422,
  'invalid_export_range',
  'Expected firstDate to lastDate to span 1 to 31 days and end by today',
);
export const tooManyExports = defineProblem(
  409,
  'too_many_exports',
  'The site already has 5 unfinished exports',
);
export const exportNotReady = defineProblem(409, 'export_not_ready', 'The export has no file');

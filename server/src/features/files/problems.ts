import { defineProblem } from '../../http/problem.js';

export const fileNotFound = defineProblem(
  400,
  'file_not_found',
  "A file id is not the caller's upload of an accepted type on this site",
);
export const fileEmpty = defineProblem(400, 'file_empty', 'The file is empty');
export const fileDamaged = defineProblem(400, 'file_damaged', 'The file is truncated or corrupt');
export const filePending = defineProblem(404, 'file_pending', 'The file is not uploaded yet');
export const linkExpired = defineProblem(410, 'link_expired', 'The download link has expired');
export const fileTooLarge = defineProblem(413, 'file_too_large', 'The file exceeds 10 MB');
export const imageTooLarge = defineProblem(
  413,
  'image_too_large',
  'The image exceeds 51 megapixels',
);
export const unsupportedFileType = defineProblem(
  415,
  'unsupported_file_type',
  'Expected a JPEG, PNG, WebP or PDF file',
);

/** The problems of a route that calls `claimFiles` or `reserveFiles`. */
export const fileProblems = [fileNotFound];

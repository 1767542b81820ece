/** One kind of error response. `code` is stable, and the app translates by it. */
export interface Problem {
  status: number;
  code: string;
  title: string;
}

export interface ProblemDetails {
  retryAfterSeconds?: number;
  fields?: { path: string; message: string }[];
}

export function defineProblem(status: number, code: string, title: string): Problem {
  return { status, code, title };
}

export class ProblemError extends Error {
  constructor(
    readonly problem: Problem,
    readonly details: ProblemDetails = {},
  ) {
    super(problem.title);
  }
}

export const invalidInput = defineProblem(400, 'invalid_input', 'Invalid input');
export const unauthenticated = defineProblem(401, 'unauthenticated', 'Missing or expired token');
export const notAMember = defineProblem(403, 'not_a_member', 'Not a member of this site');
export const forbidden = defineProblem(403, 'forbidden', 'Not permitted for this role');
export const notFound = defineProblem(404, 'not_found', 'Not found');
export const duplicateId = defineProblem(409, 'duplicate_id', 'A record with this id exists');
export const staleVersion = defineProblem(409, 'stale_version', 'The record has changed');
export const bodyTooLarge = defineProblem(413, 'body_too_large', 'Request body exceeds 1 MB');
export const idempotencyKeyReused = defineProblem(
  422,
  'idempotency_key_reused',
  'Idempotency-Key was used with another payload',
);
export const rateLimited = defineProblem(429, 'rate_limited', 'Too many requests');
export const internalError = defineProblem(500, 'internal_error', 'Internal server error');

/** The problems that a route can answer without declaring them. */
export const commonProblems = [
  invalidInput,
  unauthenticated,
  notAMember,
  forbidden,
  notFound,
  duplicateId,
  staleVersion,
  bodyTooLarge,
  idempotencyKeyReused,
  rateLimited,
  internalError,
];

export function createFieldError(path: string, message: string): ProblemError {
  return new ProblemError(invalidInput, { fields: [{ path, message }] });
}

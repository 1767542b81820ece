import type { ProblemCode, Schemas } from './types';

/** `offline`: no answer, or one that is not from the API, such as a Wi-Fi login page. */
export type ErrorCode =
  ProblemCode | 'offline' | 'server_unavailable' | 'file_missing' | 'unexpected';

export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    /** Present when the API itself answered. */
    readonly problem?: Schemas['Problem'],
  ) {
    super(`API request failed with code ${code}`);
  }
}

export function getErrorCode(error: unknown): ErrorCode {
  return error instanceof ApiError ? error.code : 'unexpected';
}

import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import { bodyTooLarge, createFieldError, internalError, ProblemError } from './problem.js';

/** Express and its body parser raise errors with a 4xx `status` for malformed requests. */
function toProblemError(error: unknown): ProblemError {
  if (error instanceof ProblemError) {
    return error;
  }
  const status = error instanceof Error && 'status' in error ? Number(error.status) : 500;
  if (status === 413) {
    return new ProblemError(bodyTooLarge);
  }
  if (status >= 400 && status < 500) {
    return error instanceof URIError
      ? createFieldError('path', 'Malformed percent-encoding')
      : createFieldError('body', 'Expected well-formed JSON in UTF-8');
  }
  return new ProblemError(internalError);
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: unknown, _request, response, _next) => {
    const { problem, details } = toProblemError(error);
    if (problem === internalError) {
      logger.error({ error, requestId: response.get('X-Request-Id') }, 'Request failed');
    }
    if (response.headersSent) {
      response.destroy();
      return;
    }
    if (details.retryAfterSeconds !== undefined) {
      response.set('Retry-After', String(details.retryAfterSeconds));
    }
    response
      .status(problem.status)
      .type('application/problem+json')
      .json({ ...problem, ...details });
  };
}

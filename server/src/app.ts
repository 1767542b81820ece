import { randomUUID } from 'node:crypto';
import compression from 'compression';
import express, { type Express, type RequestHandler } from 'express';
import helmet from 'helmet';
import type { Logger } from 'pino';
import type { Dependencies } from './dependencies.js';
import { createErrorHandler } from './http/errorHandler.js';
import { notFound, ProblemError } from './http/problem.js';
import { createRouter } from './http/router.js';
import { routes } from './registry.js';

/** A smaller body, such as a sync with one record, fits in one packet as it is. */
const MIN_COMPRESSED_BYTES = 1400;

/** Logs the route's name in place of the URL, which can hold a download token. */
function createRequestLogger(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const startTime = performance.now();
    const requestId = randomUUID();
    response.set('X-Request-Id', requestId);
    response.on('close', () => {
      const durationMs = Math.round(performance.now() - startTime);
      const route: unknown = response.locals.routeName;
      logger.info({
        requestId,
        method: request.method,
        route,
        status: response.statusCode,
        durationMs,
      });
    });
    next();
  };
}

export function createApp(dependencies: Dependencies): Express {
  return express()
    .set('trust proxy', dependencies.settings.trustedProxyCount)
    .set('etag', false)
    .use(createRequestLogger(dependencies.logger))
    .use(helmet())
    .use(compression({ threshold: MIN_COMPRESSED_BYTES }))
    .use(express.json({ limit: '1mb' }))
    .use(createRouter(routes, dependencies))
    .use(() => {
      throw new ProblemError(notFound);
    })
    .use(createErrorHandler(dependencies.logger));
}

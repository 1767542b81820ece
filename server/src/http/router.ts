import { Router, type RequestHandler } from 'express';
import type { Dependencies } from '../dependencies.js';
import { authenticateUser, authorizeRequest } from './authorization.js';
import type { Route } from './route.js';
import { parseInput } from './schemas.js';
import { SerializedJson } from './serializedJson.js';

function createRequestHandler(route: Route, dependencies: Dependencies): RequestHandler {
  return async (request, response) => {
    response.locals.routeName = route.name;
    if (route.parseMultipart) {
      await authenticateUser(dependencies, request);
      await route.parseMultipart(request, response);
    }
    const result = await route.handle({
      caller: await authorizeRequest(dependencies, route, request),
      params: route.params && parseInput(route.params, request.params, 'params'),
      query: route.query && parseInput(route.query, request.query, 'query'),
      body: route.body && parseInput(route.body, request.body ?? {}, 'body'),
      dependencies,
      request,
      response,
    });
    if (route.binaryResponseTypes) {
      return;
    }
    response.status(route.status).set('Cache-Control', 'no-store');
    if (route.response) {
      response
        .type('json')
        .send(result instanceof SerializedJson ? result.text : JSON.stringify(result));
    } else {
      response.end();
    }
  };
}

export function createRouter(routes: Route[], dependencies: Dependencies): Router {
  const router = Router();
  for (const route of routes) {
    const expressPath = route.path.replaceAll(/\{(\w+)\}/g, ':$1');
    router[route.method](expressPath, createRequestHandler(route, dependencies));
  }
  return router;
}

import {
  OpenApiGeneratorV31,
  OpenAPIRegistry,
  type RouteConfig,
} from '@asteasolutions/zod-to-openapi';
import { z } from 'zod';
import { commonProblems } from './problem.js';
import type { Route } from './route.js';

const writeHeadersSchema = z.object({
  'Idempotency-Key': z.uuid().optional(),
  'X-Device-Time': z.iso.datetime({ offset: true }).optional(),
});

function createProblemSchema(routes: Route[]): z.ZodType {
  const problems = [...commonProblems, ...routes.flatMap(route => route.problems ?? [])];
  return z
    .object({
      status: z.int(),
      code: z.enum([...new Set(problems.map(problem => problem.code))].sort()),
      title: z.string(),
      retryAfterSeconds: z.int().optional(),
      fields: z.array(z.object({ path: z.string(), message: z.string() })).optional(),
    })
    .meta({ id: 'Problem' });
}

function describeResponses(route: Route, problemSchema: z.ZodType): RouteConfig['responses'] {
  const problemContent = { 'application/problem+json': { schema: problemSchema } };
  const successContent = route.response
    ? { 'application/json': { schema: route.response } }
    : route.binaryResponseTypes &&
      Object.fromEntries(route.binaryResponseTypes.map(type => [type, {}]));
  const responses: RouteConfig['responses'] = {
    [route.status]: { description: 'Success', content: successContent },
    default: { description: 'A problem common to all routes', content: problemContent },
  };
  for (const { status } of route.problems ?? []) {
    const description = route.problems
      ?.filter(problem => problem.status === status)
      .map(problem => `${problem.code}: ${problem.title}`)
      .join('; ');
    responses[status] = { description: description ?? '', content: problemContent };
  }
  return responses;
}

export function createOpenApiDocument(routes: Route[]): object {
  const registry = new OpenAPIRegistry();
  const problemSchema = createProblemSchema(routes);
  for (const name of ['sessionToken', 'integrationKey']) {
    registry.registerComponent('securitySchemes', name, { type: 'http', scheme: 'bearer' });
  }
  for (const route of routes) {
    const bodyType = route.parseMultipart ? 'multipart/form-data' : 'application/json';
    const scheme = route.access === 'integration' ? 'integrationKey' : 'sessionToken';
    registry.registerPath({
      operationId: route.name,
      summary: route.summary,
      method: route.method,
      path: route.path,
      'x-access': route.access,
      security: route.access === 'public' ? [] : [{ [scheme]: [] }],
      request: {
        params: route.params,
        query: route.query,
        headers: route.isIdempotent ? writeHeadersSchema : undefined,
        body: route.body && { required: true, content: { [bodyType]: { schema: route.body } } },
      },
      responses: describeResponses(route, problemSchema),
    });
  }
  return new OpenApiGeneratorV31(registry.definitions).generateDocument({
    openapi: '3.1.0',
    info: { title: 'Musahi API', version: '1' },
  });
}

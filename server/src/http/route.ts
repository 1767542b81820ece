import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import type { Request, Response } from 'express';
import type { z } from 'zod';
import type { Dependencies } from '../dependencies.js';
import type { Member } from '../records/member.js';
import type { Problem } from './problem.js';
import type { SerializedJson } from './serializedJson.js';

export interface SignedInUser {
  userId: string;
  sessionId: string;
}

/** The `caller` that a handler receives, by the route's `access`. */
export interface Callers {
  public: null;
  user: SignedInUser;
  member: SignedInUser & Member;
  worker: SignedInUser & Member;
  admin: SignedInUser & Member;
  integration: { siteId: string };
}
export type Access = keyof Callers;
export type SiteAccess = 'member' | 'worker' | 'admin';

export interface RouteDeclaration<A extends Access, Params, Query, Body, Result> {
  /** The OpenAPI operation id, and the action in the audit log. */
  name: string;
  summary: string;
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  /** An OpenAPI path, such as `/files/{id}`. */
  path: string;
  access: A;
  /** The table whose row `params.id` decides the site. Default: `siteId` of the query or body. */
  siteOf?: PgTable & { id: PgColumn; siteId: PgColumn };
  params?: z.ZodType<Params> & z.ZodObject;
  query?: z.ZodType<Query> & z.ZodObject;
  body?: z.ZodType<Body>;
  /** Fills `request.body` from multipart form data. It runs only for an authenticated caller. */
  parseMultipart?(request: Request, response: Response): Promise<void>;
  status: 200 | 201 | 202 | 204;
  response?: z.ZodType<Result>;
  /** The media types of a handler that writes `response` itself. */
  binaryResponseTypes?: string[];
  /** The route's own problems, in addition to `commonProblems`. */
  problems?: Problem[];
}

export interface RouteContext<A extends Access, Params, Query, Body> {
  dependencies: Dependencies;
  caller: Callers[A];
  params: Params;
  query: Query;
  body: Body;
  request: Request;
  response: Response;
}

interface RouteDefinition<A extends Access, Params, Query, Body, Result> extends RouteDeclaration<
  A,
  Params,
  Query,
  Body,
  Result
> {
  /** True for a route that honours `Idempotency-Key`. */
  isIdempotent?: boolean;
  handle(
    context: RouteContext<A, Params, Query, Body>,
  ): Promise<NoInfer<Result | SerializedJson<Result>>>;
}

export type Route = RouteDefinition<Access, unknown, unknown, unknown, unknown>;

/** Declares a route once, for validation, authorization, handler types and `openapi.json`. */
export function defineRoute<A extends Access, Params, Query, Body, Result = void>(
  definition: RouteDefinition<A, Params, Query, Body, Result>,
): Route {
  return definition;
}

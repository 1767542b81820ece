import axios, { type AxiosRequestConfig, type AxiosResponse } from 'axios';
import type { PathsWithMethod, SuccessResponseJSON } from 'openapi-typescript-helpers';
import type { Device } from '../device/device';
import { ApiError } from './ApiError';
import type { paths } from './schema.generated';
import type { Schemas } from './types';

export const REQUEST_TIMEOUT_MS = 20_000;

export type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';
export type PathOf<M extends Method> = PathsWithMethod<paths, M>;
type Operation<M extends Method, P extends keyof paths> = NonNullable<paths[P][M]>;

type ParamsOption<O> = O extends { parameters: { path: infer Params } }
  ? { params: Params }
  : unknown;
type QueryOption<O> = O extends { parameters: { query?: infer Query } }
  ? [Query] extends [undefined]
    ? unknown
    : { query: Query }
  : unknown;
type BodyOption<O> = O extends { requestBody: { content: { 'application/json': infer Body } } }
  ? { body: Body }
  : unknown;

/** The `params`, `query` and `body` that a route takes. */
export type RequestInput<M extends Method, P extends keyof paths> = ParamsOption<Operation<M, P>> &
  QueryOption<Operation<M, P>> &
  BodyOption<Operation<M, P>>;

type ResponseOf<M extends Method, P extends keyof paths> = [
  SuccessResponseJSON<Operation<M, P>>,
] extends [never]
  ? void
  : SuccessResponseJSON<Operation<M, P>>;

type TypedCall<M extends Method> = <P extends PathOf<M>>(
  path: P,
  ...input: unknown extends RequestInput<M, P> ? [] : [RequestInput<M, P> & { timeoutMs?: number }]
) => Promise<ResponseOf<M, P>>;

export interface UntypedRequest {
  method: Method;
  path: string;
  params?: Record<string, string>;
  query?: object;
  body?: unknown;
  headers?: Record<string, string>;
  timeoutMs?: number;
}

/** Every call rejects with an `ApiError`. */
export type ApiClient = { [M in Method]: TypedCall<M> } & {
  /** For stored requests and uploads, whose types are not known at the call. */
  sendRequest(request: UntypedRequest): Promise<unknown>;
  authorizationHeaders: Record<string, string>;
};

function isObject(value: unknown): value is object {
  return typeof value === 'object' && value !== null;
}

function readResponse({ status, data }: AxiosResponse<unknown>): unknown {
  if (status === 204) {
    return undefined;
  }
  if (status < 300 && isObject(data)) {
    return data;
  }
  if (isObject(data) && 'code' in data && 'title' in data) {
    const problem = data as Schemas['Problem'];
    throw new ApiError(problem.code, problem);
  }
  throw new ApiError(status >= 500 ? 'server_unavailable' : 'offline');
}

/** A client is bound to one `token`, so a request can never go out as another user. */
export function createApiClient(
  { apiBaseUrl, httpAdapter, clock }: Pick<Device, 'apiBaseUrl' | 'httpAdapter' | 'clock'>,
  session?: { token: string; onUnauthenticated(): void },
): ApiClient {
  const http = axios.create({ baseURL: apiBaseUrl, adapter: httpAdapter, validateStatus: null });
  const authorizationHeaders: Record<string, string> = session
    ? { Authorization: `Bearer ${session.token}` }
    : {};

  async function sendRequest({
    method,
    path,
    params = {},
    query,
    body,
    headers,
    timeoutMs,
  }: UntypedRequest): Promise<unknown> {
    const config: AxiosRequestConfig = {
      method,
      url: path.replace(/\{(\w+)\}/g, (_match, name: string) =>
        encodeURIComponent(params[name] ?? ''),
      ),
      params: query,
      data: body,
      timeout: timeoutMs ?? REQUEST_TIMEOUT_MS,
      headers: { ...authorizationHeaders, 'X-Device-Time': clock.now().toISOString(), ...headers },
    };
    const response = await http.request<unknown>(config).catch(() => {
      throw new ApiError('offline');
    });
    try {
      return readResponse(response);
    } catch (error) {
      if (error instanceof ApiError && error.code === 'unauthenticated') {
        session?.onUnauthenticated();
      }
      throw error;
    }
  }

  function createCall<M extends Method>(method: M): TypedCall<M> {
    return ((path: string, input?: object) =>
      sendRequest({ method, path, ...input })) as TypedCall<M>;
  }

  return {
    get: createCall('get'),
    post: createCall('post'),
    put: createCall('put'),
    patch: createCall('patch'),
    delete: createCall('delete'),
    sendRequest,
    authorizationHeaders,
  };
}

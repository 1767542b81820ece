import type { AxiosAdapter } from 'axios';
import type { RecordOf, RecordType, Schemas } from '../src/shared/api/types';
import { createId } from '../src/shared/utils/ids';

export function createProblemResponse(status: number, code: Schemas['Problem']['code']) {
  return { status, data: { status, code, title: code } };
}

/**
 * An in-memory fake of the routes. It stores records, serves them through `/sync`, and can be told
 * to fail. It has none of the server's rules: a write with no handler stores and returns its body.
 */
export class FakeApi {
  requests = [];
  /** The records that writes without a handler created, once per `Idempotency-Key`. */
  createdRecords = [];
  isOnline = true;
  account?: Schemas['Account'];
  private changes = [];
  private handlers = new Map();
  private responsesByKey = new Map();

  constructor(private readonly clock) {}

  /** Stores a record with the next version, and returns it. */
  saveRecord<Type extends RecordType>(type: Type, fields: Partial<RecordOf<Type>>) {
    const record = {
      id: createId(),
      siteId: this.account?.memberships[0]?.siteId,
      ...fields,
      version: this.changes.length + 1,
    };
    this.changes.push({ type, id: record.id, version: record.version, record });
    return record;
  }

  deleteRecord(type: RecordType, id: string) {
    this.changes.push({ type, id, version: this.changes.length + 1, record: null });
  }

  /**
   * `route` is like `POST /files`. `handler(request, respondByDefault)` returns `{ status, data }`,
   * or throws to lose the connection. Without a handler, the default is restored.
   */
  setHandler(route: string, handler?) {
    this.handlers.set(route, handler);
  }

  getRequests(route: string) {
    return this.requests.filter(request => request.route === route);
  }

  readonly adapter: AxiosAdapter = async config => {
    if (!this.isOnline) {
      throw new Error('Network is unreachable');
    }
    const request = {
      route: `${config.method.toUpperCase()} ${config.url}`,
      query: config.params,
      body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
      headers: config.headers,
      timeoutMs: config.timeout,
    };
    this.requests.push(request);
    const respondByDefault = () => this.respondByDefault(request);
    const response = await (this.handlers.get(request.route) ?? respondByDefault)(
      request,
      respondByDefault,
    );
    return { statusText: '', headers: {}, config, ...response };
  };

  private respondByDefault({ route, query, body, headers }) {
    if (route === 'GET /sync') {
      return { status: 200, data: this.createSyncPage(query) };
    }
    if (route === 'GET /account') {
      return { status: 200, data: this.account };
    }
    if (route === 'POST /files') {
      return { status: 201, data: { id: body.get('id') } };
    }
    if (route.startsWith('GET')) {
      return { status: 200, data: { items: [] } };
    }
    const key = headers['Idempotency-Key'] ?? createId();
    if (!this.responsesByKey.has(key)) {
      const record = {
        id: createId(),
        siteId: this.account?.memberships[0]?.siteId,
        version: 1,
        ...body,
      };
      this.createdRecords.push(record);
      this.responsesByKey.set(key, { status: 201, data: record });
    }
    return this.responsesByKey.get(key);
  }

  private createSyncPage({ siteId, cursor }): Schemas['SyncPage'] {
    const page = {
      records: {},
      deletions: [],
      cursor: String(this.changes.length),
      hasMore: false,
      serverTime: this.clock.now().toISOString(),
    };
    const latestChanges = new Map(
      this.changes
        .slice(Number(cursor ?? 0))
        .map(change => [`${change.type}/${change.id}`, change]),
    );
    for (const { record, ...change } of latestChanges.values()) {
      if (!record) {
        page.deletions.push(change);
      } else if (record.siteId === siteId) {
        (page.records[change.type] ??= []).push(record);
      }
    }
    return page;
  }
}

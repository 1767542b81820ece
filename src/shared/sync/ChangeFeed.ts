import { REQUEST_TIMEOUT_MS, type ApiClient } from '../api/apiClient';
import { ApiError, getErrorCode, type ErrorCode } from '../api/ApiError';
import type { Schemas, SyncedRecord } from '../api/types';
import type { JsonTable } from '../database/JsonTable';
import type { Clock } from '../device/device';
import { getOrCreate } from '../utils/collections';
import { DAY_MS } from '../utils/siteTime';
import { Store } from '../utils/store';
import { toCacheEntry, type CacheEntry, type RecordCache } from './RecordCache';

/** A new snapshot drops the records that have aged out of it, which bounds the cache. */
const SNAPSHOT_LIFETIME_MS = 7 * DAY_MS;

const MAX_PAGE_TIMEOUT_MS = 4 * REQUEST_TIMEOUT_MS;

export interface FeedPosition {
  cursor: string;
  /** Server time of the snapshot that the cursor continues. */
  snapshotAt: string;
  /** Server time of the last page. */
  syncedAt: string;
  /** The server's clock minus the phone's. */
  clockOffsetMs: number;
}

export interface FeedState {
  /** Absent until the first snapshot is cached. */
  position?: FeedPosition;
  /** Why the last pull failed. */
  errorCode?: ErrorCode;
}

interface ChangeFeedOptions {
  api: ApiClient;
  cache: RecordCache;
  positions: JsonTable<FeedPosition>;
  clock: Clock;
  /** The user's role on a site changed, or their membership ended. */
  onAccessChanged(): void;
}

/** Deletions come first: a record in the same page is visible now, whatever happened before. */
function toCacheEntries(siteId: string, page: Schemas['SyncPage']): CacheEntry[] {
  const records = Object.entries<SyncedRecord[]>(page.records);
  return [
    ...page.deletions.map(deletion => ({ ...deletion, siteId, record: null })),
    ...records.flatMap(([type, list]) => list.map(record => toCacheEntry(type, record))),
  ];
}

/** Fills the cache from `GET /sync`. */
export class ChangeFeed {
  private readonly states = new Map<string, Store<FeedState>>();
  private readonly lastPulls = new Map<string, Promise<void>>();
  private readonly waitingSiteIds = new Set<string>();
  private isStopped = false;
  /** Doubles after each timeout, so that a full page can arrive over a slow connection. */
  private pageTimeoutMs = REQUEST_TIMEOUT_MS;

  constructor(private readonly options: ChangeFeedOptions) {}

  observeState(siteId: string): Store<FeedState> {
    return getOrCreate(
      this.states,
      siteId,
      () => new Store<FeedState>({ position: this.options.positions.getValue(siteId) }),
    );
  }

  /** Resolves after a pull that began after this call, and never rejects. Calls are coalesced. */
  pullSite(siteId: string): Promise<void> {
    const lastPull = this.lastPulls.get(siteId) ?? Promise.resolve();
    if (this.waitingSiteIds.has(siteId)) {
      return lastPull;
    }
    this.waitingSiteIds.add(siteId);
    const pull = lastPull.then(() => {
      this.waitingSiteIds.delete(siteId);
      return this.runPull(siteId);
    });
    this.lastPulls.set(siteId, pull);
    return pull;
  }

  async eraseSite(siteId: string): Promise<void> {
    await this.savePosition(siteId, null);
    await this.options.cache.replaceSite(siteId, []);
  }

  /** After this call, no response is written to the cache. */
  stop(): void {
    this.isStopped = true;
  }

  private async runPull(siteId: string): Promise<void> {
    const { clock } = this.options;
    const startTime = clock.now().getTime();
    try {
      await this.pullWithRecovery(siteId);
      this.pageTimeoutMs = REQUEST_TIMEOUT_MS;
    } catch (error) {
      // Android reports a timeout as a network error, so only the duration identifies one.
      if (clock.now().getTime() - startTime >= this.pageTimeoutMs) {
        this.pageTimeoutMs = Math.min(2 * this.pageTimeoutMs, MAX_PAGE_TIMEOUT_MS);
      }
      const state = this.observeState(siteId);
      state.setValue({ ...state.getValue(), errorCode: getErrorCode(error) });
    }
  }

  private async pullWithRecovery(siteId: string): Promise<void> {
    try {
      const position = this.options.positions.getValue(siteId);
      const latest = position && (await this.pullChanges(siteId, position));
      if (
        !latest ||
        Date.parse(latest.syncedAt) - Date.parse(latest.snapshotAt) > SNAPSHOT_LIFETIME_MS
      ) {
        await this.pullSnapshot(siteId);
      }
    } catch (error) {
      const code = getErrorCode(error);
      if (code !== 'cursor_expired' && code !== 'not_a_member') {
        throw error;
      }
      await this.eraseSite(siteId);
      this.options.onAccessChanged();
      if (code === 'cursor_expired') {
        await this.pullSnapshot(siteId);
      }
    }
  }

  private async pullChanges(siteId: string, start: FeedPosition): Promise<FeedPosition> {
    const page = await this.fetchPage(siteId, start.cursor);
    const position = this.createPosition(page, start.snapshotAt);
    await this.options.cache.mergeEntries(toCacheEntries(siteId, page));
    await this.savePosition(siteId, position);
    return page.hasMore ? this.pullChanges(siteId, position) : position;
  }

  private async pullSnapshot(siteId: string): Promise<void> {
    const earlierEntries = new Set(this.options.cache.getSiteEntries(siteId));
    let page = await this.fetchPage(siteId);
    let entries = toCacheEntries(siteId, page);
    while (page.hasMore) {
      page = await this.fetchPage(siteId, page.cursor);
      entries = entries.concat(toCacheEntries(siteId, page));
    }
    const position = this.createPosition(page, page.serverTime);
    const newestVersion = entries.reduce((newest, { version }) => Math.max(newest, version), 0);
    // An interruption between the next two writes must not leave an old cursor on the new records.
    await this.options.positions.saveValue(siteId, null);
    // A write that was accepted while the snapshot was in transit has left the queue already.
    await this.options.cache.replaceSite(
      siteId,
      entries,
      cached => cached.version > newestVersion && !earlierEntries.has(cached),
    );
    await this.savePosition(siteId, position);
  }

  private async fetchPage(siteId: string, cursor?: string): Promise<Schemas['SyncPage']> {
    const page = await this.options.api.get('/sync', {
      query: { siteId, cursor },
      timeoutMs: this.pageTimeoutMs,
    });
    if (this.isStopped || typeof page.cursor !== 'string') {
      throw new ApiError('offline');
    }
    return page;
  }

  private createPosition(
    { cursor, serverTime }: Schemas['SyncPage'],
    snapshotAt: string,
  ): FeedPosition {
    const clockOffsetMs = Date.parse(serverTime) - this.options.clock.now().getTime();
    return { cursor, snapshotAt, syncedAt: serverTime, clockOffsetMs };
  }

  private async savePosition(siteId: string, position: FeedPosition | null): Promise<void> {
    if (this.isStopped && position) {
      await this.eraseSite(siteId);
      return;
    }
    await this.options.positions.saveValue(siteId, position);
    this.observeState(siteId).setValue({ position: position ?? undefined });
  }
}

import { createApiClient, type ApiClient } from '../api/apiClient';
import { openTable } from '../database/databases';
import type { Device } from '../device/device';
import { ChangeFeed, type FeedPosition } from '../sync/ChangeFeed';
import { DraftStore } from '../sync/DraftStore';
import type { QueuedWrite } from '../sync/queuedWrite';
import { RecordCache, type CacheEntry } from '../sync/RecordCache';
import { WriteQueue } from '../sync/WriteQueue';

/** Everything that belongs to one signed-in user. */
export interface UserServices {
  token: string;
  api: ApiClient;
  cache: RecordCache;
  feed: ChangeFeed;
  queue: WriteQueue;
  drafts: DraftStore;
}

interface UserServicesOptions {
  userId: string;
  token: string;
  onUnauthenticated(): void;
  onAccessChanged(): void;
}

export async function openUserServices(
  device: Device,
  { userId, token, onUnauthenticated, onAccessChanged }: UserServicesOptions,
): Promise<UserServices> {
  const [records, positions, queuedWrites, drafts] = await Promise.all([
    openTable<CacheEntry>(device, 'cache', 'records', userId),
    openTable<FeedPosition>(device, 'cache', 'feed_positions', userId),
    openTable<QueuedWrite>(device, 'outbox', 'queued_writes', userId),
    openTable<unknown>(device, 'outbox', 'drafts', userId),
  ]);
  const { clock, fileStore } = device;
  const api = createApiClient(device, { token, onUnauthenticated });
  const cache = new RecordCache(records);
  return {
    token,
    api,
    cache,
    feed: new ChangeFeed({ api, cache, positions, clock, onAccessChanged }),
    queue: new WriteQueue({ api, cache, table: queuedWrites, fileStore, clock }),
    drafts: new DraftStore(drafts),
  };
}

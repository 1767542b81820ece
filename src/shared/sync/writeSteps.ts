import type { ApiClient } from '../api/apiClient';
import { ApiError } from '../api/ApiError';
import type { SyncedRecord } from '../api/types';
import { uploadFile } from '../api/uploadFile';
import type { FileStore } from '../device/files';
import { getRemainingFiles, type QueuedWrite } from './queuedWrite';

function isSyncedRecord(value: unknown): value is SyncedRecord {
  const { id, siteId, version } = (value ?? {}) as Partial<SyncedRecord>;
  return typeof id === 'string' && typeof siteId === 'string' && typeof version === 'number';
}

export async function sendRecord(
  api: ApiClient,
  { id, path, params, body }: QueuedWrite,
): Promise<SyncedRecord> {
  const record = await api.sendRequest({
    method: 'post',
    path,
    params,
    body,
    headers: { 'Idempotency-Key': id },
  });
  if (!isSyncedRecord(record)) {
    throw new ApiError('offline');
  }
  return record;
}

/** Returns the id of the uploaded file. Files that exist go first, so a missing one blocks none. */
export async function uploadNextFile(
  api: ApiClient,
  fileStore: FileStore,
  write: QueuedWrite,
): Promise<string> {
  for (const file of getRemainingFiles(write)) {
    if (await fileStore.hasFile(file.name)) {
      await uploadFile(api, fileStore, write.siteId, file);
      return file.id;
    }
  }
  throw new ApiError('file_missing');
}

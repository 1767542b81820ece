import type { FileStore, LocalFile } from '../device/files';
import { ApiError } from './ApiError';
import { REQUEST_TIMEOUT_MS, type ApiClient } from './apiClient';

/** The timeout admits an uplink as slow as 5 KB/s. */
const MIN_UPLOAD_BYTES_PER_MS = 5;

/** Idempotent by `file.id`. */
export async function uploadFile(
  api: ApiClient,
  fileStore: FileStore,
  siteId: string,
  file: LocalFile,
): Promise<void> {
  // Android reports a missing upload file as a lost connection.
  if (!(await fileStore.hasFile(file.name))) {
    throw new ApiError('file_missing');
  }
  const body = new FormData();
  body.append('id', file.id);
  body.append('siteId', siteId);
  body.append('file', (await fileStore.createUploadPart(file)) as Blob);
  const result = await api.sendRequest({
    method: 'post',
    path: '/files',
    body,
    timeoutMs: REQUEST_TIMEOUT_MS + Math.ceil(file.size / MIN_UPLOAD_BYTES_PER_MS),
  });
  if ((result as { id?: string } | undefined)?.id !== file.id) {
    throw new ApiError('offline');
  }
}

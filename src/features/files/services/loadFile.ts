import type { ApiClient } from '../../../shared/api/apiClient';
import { getErrorCode } from '../../../shared/api/ApiError';
import type { Device } from '../../../shared/device/device';
import { PDF_MIME } from './pickFiles';

/** A `LocalFile`, or only the id of a file on the server. */
export interface FileReference {
  id: string;
  name?: string;
  mime?: string;
}

export type FileSize = 'thumbnail' | 'full';

export type FileState =
  | { status: 'ready'; uri: string }
  /** `pending`: reserved and not uploaded. `unavailable`: the download failed. */
  | { status: 'loading' | 'pdf' | 'pending' | 'unavailable' | 'missing' };

/** A failed download has no body, so a second request asks for the cause. */
async function getFailureState(api: ApiClient, id: string): Promise<FileState> {
  try {
    const { mime } = await api.get('/files/{id}/type', { params: { id } });
    return { status: mime === PDF_MIME ? 'pdf' : 'unavailable' };
  } catch (error) {
    switch (getErrorCode(error)) {
      case 'file_pending':
        return { status: 'pending' };
      case 'not_found':
        return { status: 'missing' };
      default:
        return { status: 'unavailable' };
    }
  }
}

/** Prefers the phone's own copy. A download stays on the phone until sign-out. Never rejects. */
export async function loadFile(
  { fileStore, apiBaseUrl }: Device,
  api: ApiClient,
  { id, name, mime }: FileReference,
  size: FileSize,
): Promise<FileState> {
  if (mime === PDF_MIME) {
    return { status: 'pdf' };
  }
  try {
    if (name && (await fileStore.hasFile(name))) {
      return { status: 'ready', uri: await fileStore.getUri(name) };
    }
    const uri = await fileStore.downloadFile({
      url: `${apiBaseUrl}/files/${id}?size=${size}`,
      headers: api.authorizationHeaders,
      name: `${id}-${size}.jpg`,
    });
    return { status: 'ready', uri };
  } catch {
    return getFailureState(api, id);
  }
}

import type { ApiClient } from '../../../shared/api/apiClient';
import type { Device } from '../../../shared/device/device';
import type { LocalFile } from '../../../shared/device/files';
import { loadFile, type FileReference } from './loadFile';
import { importFile } from './pickFiles';

/** A download reports no size. `size` only sets the upload's timeout, so an upper estimate serves. */
const ESTIMATED_PHOTO_BYTES = 2 * 1024 * 1024;

/**
 * Copies a record's photos under new ids, because a record may name only its author's files.
 * Omits a photo that cannot be read. Never rejects.
 */
export async function copyPhotos(
  device: Device,
  api: ApiClient,
  photos: readonly FileReference[],
): Promise<LocalFile[]> {
  const results = await Promise.allSettled(
    photos.map(async photo => {
      const state = await loadFile(device, api, photo, 'full');
      return state.status === 'ready'
        ? importFile(device, { uri: state.uri, mime: 'image/jpeg', size: ESTIMATED_PHOTO_BYTES })
        : [];
    }),
  );
  return results.flatMap(result => (result.status === 'fulfilled' ? result.value : []));
}

import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../../shared/device/DeviceContext';
import type { LocalFile } from '../../../shared/device/files';
import { useUserServices } from '../../../shared/session/SessionContext';
import { copyPhotos } from '../services/copyPhotos';
import { MAX_PHOTO_COUNT } from '../services/pickFiles';
import { useDiscardFiles } from './useDiscardFiles';

/**
 * Fills a photo field that is empty on mount with copies of `fileIds`. Returns the field's hint
 * during the copy, and after one that is incomplete.
 */
export function usePhotoCopies(
  fileIds: readonly string[],
  photos: readonly LocalFile[],
  onChange: (photos: LocalFile[]) => void,
): string | undefined {
  const { t } = useTranslation('files');
  const device = useDevice();
  const { api, queue } = useUserServices();
  const discardFiles = useDiscardFiles();
  const [sourceIds] = useState(photos.length === 0 ? fileIds : []);
  const [copiedCount, setCopiedCount] = useState<number>();

  const discardCopies = useEffectEvent(discardFiles);
  // The user can add photos during the copy, and those are kept.
  const addCopies = useEffectEvent((copies: LocalFile[]) => {
    const allPhotos = [...photos, ...copies];
    if (copies.length > 0) {
      onChange(allPhotos.slice(0, MAX_PHOTO_COUNT));
    }
    discardFiles(allPhotos.slice(MAX_PHOTO_COUNT));
    setCopiedCount(copies.length);
  });

  useEffect(() => {
    if (sourceIds.length === 0) {
      return undefined;
    }
    let isMounted = true;
    const queuedFiles = queue.writes.getValue().flatMap(write => write.files);
    const sources = sourceIds.map(id => queuedFiles.find(file => file.id === id) ?? { id });
    void copyPhotos(device, api, sources).then(copies =>
      isMounted ? addCopies(copies) : discardCopies(copies),
    );
    return () => {
      isMounted = false;
    };
  }, [api, device, queue, sourceIds]);

  if ((copiedCount ?? 0) === sourceIds.length) {
    return undefined;
  }
  return t(copiedCount === undefined ? 'copying' : 'copyIncomplete');
}

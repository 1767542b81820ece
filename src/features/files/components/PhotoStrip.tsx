import type { ReactNode } from 'react';
import { PhotoGrid } from './PhotoGrid';

/** A record's photos, read-only. */
export function PhotoStrip({ fileIds }: { fileIds: readonly string[] }): ReactNode {
  return fileIds.length > 0 && <PhotoGrid files={fileIds.map(id => ({ id }))} />;
}

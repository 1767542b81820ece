import type { ReactNode } from 'react';
import { PhotoGrid } from './PhotoGrid';

interface Props {
  fileIds: readonly string[];
  /** Two photos per row, for a screen whose subject they are. */
  isLarge?: boolean;
}

/** A record's photos, read-only. */
export function PhotoStrip({ fileIds, isLarge }: Props): ReactNode {
  return fileIds.length > 0 && <PhotoGrid files={fileIds.map(id => ({ id }))} isLarge={isLarge} />;
}

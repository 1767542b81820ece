import { useCallback, useMemo } from 'react';
import { useSite, useUserServices } from '../session/SessionContext';
import { useStore } from '../utils/useStore';
import type { QueuedPath, QueuedWrite, QueuedWriteOf } from './queuedWrite';
import type { EnqueuedWrite, NewWrite } from './WriteQueue';

export type Enqueue = <Path extends QueuedPath>(
  path: Path,
  write: NewWrite<Path>,
) => Promise<EnqueuedWrite>;

/** Saves a `POST` for the current site to the queue, online or not. */
export function useEnqueue(): Enqueue {
  const { queue } = useUserServices();
  const { siteId } = useSite();
  return useCallback((path, write) => queue.enqueue(siteId, path, write), [queue, siteId]);
}

/** The user's pending and refused writes on every site, oldest first. */
export function useAllQueuedWrites(): readonly QueuedWrite[] {
  return useStore(useUserServices().queue.writes);
}

/** The current site's writes to `path`, oldest first. Refused ones have a `refusalCode`. */
export function useQueuedWrites<Path extends QueuedPath>(path: Path): QueuedWriteOf<Path>[] {
  const writes = useAllQueuedWrites();
  const { siteId } = useSite();
  return useMemo(
    () =>
      writes.filter(
        (write): write is QueuedWriteOf<Path> => write.siteId === siteId && write.path === path,
      ),
    [writes, siteId, path],
  );
}

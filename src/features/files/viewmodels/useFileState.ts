import { useEffect, useState } from 'react';
import { useDevice } from '../../../shared/device/DeviceContext';
import { useUserServices } from '../../../shared/session/SessionContext';
import { getBackoffDelayMs } from '../../../shared/utils/backoff';
import { useStoreSelector } from '../../../shared/utils/useStore';
import { loadFile, type FileReference, type FileSize, type FileState } from '../services/loadFile';

const MAX_RETRY_DELAY_MS = 8000;

/** Loads a file, from the queue if it is still there, and retries until it arrives. */
export function useFileState(file: FileReference, size: FileSize): FileState {
  const device = useDevice();
  const { api, queue } = useUserServices();
  const queuedName = useStoreSelector(
    queue.writes,
    writes => writes.flatMap(write => write.files).find(({ id }) => id === file.id)?.name,
  );
  const { id, mime, name = queuedName } = file;
  const [loaded, setLoaded] = useState<{ id: string; state: FileState }>();

  useEffect(() => {
    let isCurrent = true;
    let timer: ReturnType<typeof setTimeout> | undefined;
    async function attemptLoad(attemptNumber: number): Promise<void> {
      const state = await loadFile(device, api, { id, name, mime }, size);
      if (!isCurrent) {
        return;
      }
      setLoaded({ id, state });
      if (state.status === 'pending' || state.status === 'unavailable') {
        const delayMs = Math.min(MAX_RETRY_DELAY_MS, getBackoffDelayMs(attemptNumber));
        timer = setTimeout(() => void attemptLoad(attemptNumber + 1), delayMs);
      }
    }
    void attemptLoad(1);
    return () => {
      isCurrent = false;
      if (timer) {
        clearTimeout(timer);
      }
    };
  }, [api, device, id, mime, name, size]);

  return loaded?.id === id ? loaded.state : { status: 'loading' };
}

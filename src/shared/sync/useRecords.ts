import { useCallback, useEffect, useState } from 'react';
import { getErrorCode, type ErrorCode } from '../api/ApiError';
import type { RecordOf, RecordType } from '../api/types';
import { useSite, useUserServices } from '../session/SessionContext';
import { useStore, useStoreSelector } from '../utils/useStore';

/** Every cached record of a type on the current site, in no particular order. */
export function useRecords<Type extends RecordType>(type: Type): readonly RecordOf<Type>[] {
  return useStore(useUserServices().cache.observeRecords(useSite().siteId, type));
}

export function useRecord<Type extends RecordType>(
  type: Type,
  id: string | null | undefined,
): RecordOf<Type> | undefined {
  const { cache } = useUserServices();
  const { siteId } = useSite();
  return useStoreSelector(cache.observeRecords(siteId, type), () =>
    id ? cache.getRecord(siteId, type, id) : undefined,
  );
}

/** The signed-in user's own membership; undefined until the first sync. */
export function useOwnMember(): RecordOf<'member'> | undefined {
  const { siteId, userId } = useSite();
  return useStoreSelector(useUserServices().cache.observeRecords(siteId, 'member'), members =>
    members.find(member => member.userId === userId),
  );
}

/** What a container needs for its loading, error and offline states. */
export interface LoadState {
  /** False while missing records may only mean that they have not arrived. */
  isLoaded: boolean;
  errorCode?: ErrorCode;
  reload(): Promise<void>;
}

/** The state of the current site's change feed. */
export function useFeedState(): LoadState {
  const { feed, queue } = useUserServices();
  const { siteId } = useSite();
  const state = feed.observeState(siteId);
  return {
    isLoaded: useStoreSelector(state, ({ position }) => position !== undefined),
    errorCode: useStoreSelector(state, ({ errorCode }) => errorCode),
    reload: useCallback(() => {
      queue.retryNow();
      return feed.pullSite(siteId);
    }, [feed, queue, siteId]),
  };
}

/**
 * Reads records that the snapshot lacks, such as an older date, into the cache, where `useRecords`
 * sees them. Memoize `fetchRecords`. With null, the result is the feed's state.
 */
export function useFetchedRecords<Type extends RecordType>(
  type: Type,
  fetchRecords: (() => Promise<RecordOf<Type>[]>) | null,
): LoadState {
  const { cache } = useUserServices();
  const feedState = useFeedState();
  const [result, setResult] = useState<{ source: unknown; errorCode?: ErrorCode }>();

  const reload = useCallback(async () => {
    if (!fetchRecords) {
      return;
    }
    try {
      await cache.saveRecords(type, await fetchRecords());
      setResult({ source: fetchRecords });
    } catch (error) {
      setResult({ source: fetchRecords, errorCode: getErrorCode(error) });
    }
  }, [cache, type, fetchRecords]);

  useEffect(() => {
    void reload();
  }, [reload]);

  if (!fetchRecords) {
    return feedState;
  }
  const current = result?.source === fetchRecords ? result : undefined;
  return {
    isLoaded: current !== undefined && !current.errorCode,
    errorCode: current?.errorCode,
    reload,
  };
}

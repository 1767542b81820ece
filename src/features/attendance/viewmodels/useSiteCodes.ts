import { useCallback, useEffect, useState } from 'react';
import { getErrorCode, type ErrorCode } from '../../../shared/api/ApiError';
import { useDraft } from '../../../shared/forms/useDraft';
import { useSite, useUserServices } from '../../../shared/session/SessionContext';
import { useServerClock } from '../../../shared/sync/useServerTime';
import { useStoreSelector } from '../../../shared/utils/useStore';
import { isRefreshDue, type SiteCode } from '../services/siteCodes';

const NO_CODES: SiteCode[] = [];

interface SiteCodes {
  codes: SiteCode[];
  /** Why the last download failed. */
  errorCode?: ErrorCode;
  downloadCodes(): Promise<void>;
}

/** The next 24 hours of codes, kept on the phone and topped up after a sync. For administrators. */
export function useSiteCodes(): SiteCodes {
  const { api, feed } = useUserServices();
  const { siteId } = useSite();
  const getNow = useServerClock();
  const syncedAt = useStoreSelector(feed.observeState(siteId), state => state.position?.syncedAt);
  const [codes = NO_CODES, saveCodes] = useDraft<SiteCode[]>('siteCodes');
  const [errorCode, setErrorCode] = useState<ErrorCode>();

  const downloadCodes = useCallback(async () => {
    try {
      saveCodes((await api.get('/qr-payloads', { query: { siteId } })).items);
      setErrorCode(undefined);
    } catch (error) {
      setErrorCode(getErrorCode(error));
    }
  }, [api, saveCodes, siteId]);

  const isDue = isRefreshDue(codes, getNow());
  useEffect(() => {
    if (isDue) {
      void downloadCodes();
    }
  }, [downloadCodes, isDue, syncedAt]);

  return { codes, errorCode, downloadCodes };
}

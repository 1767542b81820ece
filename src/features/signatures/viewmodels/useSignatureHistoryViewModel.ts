import { useCallback, useState } from 'react';
import { useApi, useSite } from '../../../shared/session/SessionContext';
import { useFetchedRecords, type LoadState } from '../../../shared/sync/useRecords';
import { useToday } from '../../../shared/sync/useServerTime';
import { addDays } from '../../../shared/utils/siteTime';
import type { SignatureRequest } from '../services/signatureRequests';
import { useOwnRequests } from './useSignatureRequests';

interface SignatureHistoryViewModel {
  /** `YYYY-MM`. */
  month: string;
  /** Every pending request, then the month's signed ones. */
  requests: SignatureRequest[];
  loadState: LoadState;
  showPreviousMonth(): void;
  /** Absent in the current month. */
  showNextMonth?(): void;
}

export function useSignatureHistoryViewModel(): SignatureHistoryViewModel {
  const api = useApi();
  const { siteId } = useSite();
  const currentMonth = useToday().slice(0, 7);
  const [month, setMonth] = useState(currentMonth);
  const ownRequests = useOwnRequests();
  const fetchRequests = useCallback(
    async () => (await api.get('/signature-requests/own', { query: { siteId, month } })).items,
    [api, siteId, month],
  );
  const isCurrentMonth = month === currentMonth;
  return {
    month,
    requests: [
      ...ownRequests.filter(request => request.status === 'pending' && isCurrentMonth),
      ...ownRequests.filter(
        request => request.status === 'signed' && request.docDate.startsWith(month),
      ),
    ],
    loadState: useFetchedRecords('signatureRequest', fetchRequests),
    showPreviousMonth: () => setMonth(addDays(`${month}-01`, -1).slice(0, 7)),
    showNextMonth: isCurrentMonth
      ? undefined
      : () => setMonth(addDays(`${month}-01`, 31).slice(0, 7)),
  };
}

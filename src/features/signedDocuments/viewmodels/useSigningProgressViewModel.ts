import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../../shared/components/Toast';
import { useSite, useUserServices } from '../../../shared/session/SessionContext';
import type { SignatureRequest, SignedDocument } from '../../signatures';
import { selectAttendees } from '../services/progress';

interface SigningProgressViewModel {
  attendees: SignatureRequest[];
  leaderRequest?: SignatureRequest;
  pendingCount: number;
  lockDocument(): Promise<void>;
  remindAttendees(): Promise<void>;
}

export function useSigningProgressViewModel(
  document: SignedDocument,
  requests: SignatureRequest[],
): SigningProgressViewModel {
  const { t } = useTranslation('signedDocuments');
  const { api, cache, feed } = useUserServices();
  const { siteId } = useSite();
  const showToast = useToast();
  const attendees = useMemo(() => selectAttendees(requests), [requests]);
  const params = { id: document.id };
  return {
    attendees,
    leaderRequest: requests.find(request => request.signerRole === 'leader'),
    pendingCount: attendees.filter(request => request.status === 'pending').length,
    async lockDocument() {
      await cache.saveRecords('signedDocument', [
        await api.post('/signed-documents/{id}/lock', { params }),
      ]);
      await feed.pullSite(siteId);
    },
    async remindAttendees() {
      await api.post('/signed-documents/{id}/remind', { params });
      showToast(t('reminderSent'));
    },
  };
}

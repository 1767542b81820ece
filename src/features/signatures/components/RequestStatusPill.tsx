import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill } from '../../../shared/components/Pill';
import { formatDateTime, formatTime, getSiteDate } from '../../../shared/utils/siteTime';
import { getSignedAt, type SignatureRequest } from '../services/signatureRequests';

/** A signature from another date than its document's shows that date. */
export function RequestStatusPill({ request }: { request: SignatureRequest }): ReactNode {
  const { t } = useTranslation(['signatures', 'common']);
  const signedAt = getSignedAt(request);
  if (!signedAt) {
    return (
      <Pill tone="warning" icon="clock" label={t(request.isLate ? 'pendingLate' : 'pending')} />
    );
  }
  if (request.queued) {
    return <Pill tone="warning" icon="cloud-off" label={t('common:pendingSync')} />;
  }
  const time =
    getSiteDate(signedAt) === request.docDate ? formatTime(signedAt) : formatDateTime(signedAt);
  return (
    <Pill tone="success" icon="check" label={request.isLate ? t('signedLate', { time }) : time} />
  );
}

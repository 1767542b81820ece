import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill } from '../../../shared/components/Pill';
import { useRecords } from '../../../shared/sync/useRecords';
import { findWorkLog, type SignedDocument } from '../../signatures';

const STATUS_STYLES = {
  draft: { tone: 'neutral', icon: 'edit-3' },
  signing: { tone: 'warning', icon: 'clock' },
  locked: { tone: 'success', icon: 'lock' },
} as const;

export function StatusPill({ status }: { status: SignedDocument['status'] }): ReactNode {
  const { t } = useTranslation('signedDocuments');
  return <Pill {...STATUS_STYLES[status]} label={t(`statuses.${status}`)} />;
}

export function WorkTbmStatus({ dailyWorkId }: { dailyWorkId: string }): ReactNode {
  const { t } = useTranslation('signedDocuments');
  const log = findWorkLog(useRecords('signedDocument'), dailyWorkId);
  return log ? (
    <StatusPill status={log.status} />
  ) : (
    <Pill tone="neutral" icon="minus" label={t('noTbm')} />
  );
}

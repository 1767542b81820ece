import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill } from '../../../shared/components/Pill';
import { useRecords } from '../../../shared/sync/useRecords';
import { findWorkLog, type SignedDocument } from '../../signatures';

const STATUS_TONES = { draft: 'neutral', signing: 'warning', locked: 'success' } as const;

export function StatusPill({ status }: { status: SignedDocument['status'] }): ReactNode {
  const { t } = useTranslation('signedDocuments');
  return (
    <Pill
      tone={STATUS_TONES[status]}
      icon={status === 'locked' ? 'lock' : undefined}
      label={t(`statuses.${status}`)}
    />
  );
}

export function WorkTbmStatus({ dailyWorkId }: { dailyWorkId: string }): ReactNode {
  const { t } = useTranslation('signedDocuments');
  const log = findWorkLog(useRecords('signedDocument'), dailyWorkId);
  return log ? <StatusPill status={log.status} /> : <Pill tone="neutral" label={t('noTbm')} />;
}

import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../../shared/components/ConfirmDialog';
import { FieldFrame } from '../../../shared/forms/FieldFrame';
import { formatTime } from '../../../shared/utils/siteTime';
import type { SignedDocument } from '../../signatures';
import { isMissingDuration, TBM_MINUTE_OPTIONS } from '../services/draftValues';
import { DurationChips } from './DurationChips';
import { MissingDurationNotice } from './MissingDurationNotice';

interface Props {
  /** The saved draft. */
  document: SignedDocument;
  onConfirm(durationMinutes?: number): Promise<void>;
  onClose(): void;
}

/** Confirms the request. A TBM log with no end time can take its duration here; none is preselected. */
export function RequestDialog({ document, onConfirm, onClose }: Props): ReactNode {
  const { t } = useTranslation('signedDocuments');
  const [hasDurationField] = useState(isMissingDuration(document));
  const [minutes, setMinutes] = useState<number>();
  const { startsAt, attendeeCount } = document;

  return (
    <ConfirmDialog
      icon="send"
      title={t('requestTitle')}
      message={t('requestMessage', { count: attendeeCount })}
      confirmLabel={t('sendRequest')}
      onConfirm={() => onConfirm(minutes)}
      onClose={onClose}
    >
      {hasDurationField && startsAt && (
        <FieldFrame label={t('duration', { time: formatTime(startsAt) })} hint={t('durationHint')}>
          <DurationChips
            minuteOptions={TBM_MINUTE_OPTIONS}
            minutes={minutes}
            onChange={setMinutes}
          />
        </FieldFrame>
      )}
      {hasDurationField && !startsAt && <MissingDurationNotice />}
    </ConfirmDialog>
  );
}

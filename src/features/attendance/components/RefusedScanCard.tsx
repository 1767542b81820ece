import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/Button';
import { ButtonRow } from '../../../shared/components/ButtonRow';
import { Card } from '../../../shared/components/Card';
import { ConfirmDialog } from '../../../shared/components/ConfirmDialog';
import { IconBadge } from '../../../shared/components/IconBadge';
import { Pill } from '../../../shared/components/Pill';
import { RowContent } from '../../../shared/components/Row';
import { useSite } from '../../../shared/session/SessionContext';
import { joinDetails } from '../../../shared/utils/text';
import {
  describeHealthAnswer,
  describeInjuryAnswer,
  formatTimeOnDate,
} from '../services/descriptions';
import type { RefusedScan } from '../services/types';
import { useScanDecision } from '../viewmodels/useScanReview';
import { TimeWarnings } from './TimeWarnings';

const STATUS_TONES = {
  open: 'warning',
  accepted: 'success',
  rejected: 'neutral',
  superseded: 'neutral',
} as const;

export function RefusedScanCard({ scan }: { scan: RefusedScan }): ReactNode {
  const { t } = useTranslation('attendance');
  const canDecide = useSite().role === 'admin' && scan.status === 'open';
  const { decision, setDecision, submitDecision } = useScanDecision(scan);
  const isCheckIn = scan.direction === 'checkIn';
  const isFlagged = scan.healthStatus === 'abnormal' || !!scan.injured;
  return (
    <Card stripTone={scan.status === 'open' ? 'warning' : undefined}>
      <RowContent
        title={`${t(`direction.${scan.direction}`)} ${formatTimeOnDate(scan.correctedAt, scan.date)}`}
        subtitle={joinDetails(t(`review.reasons.${scan.reason}`), scan.reviewerName)}
        leading={
          <IconBadge icon={isCheckIn ? 'log-in' : 'log-out'} tone={STATUS_TONES[scan.status]} />
        }
        trailing={
          !canDecide && (
            <Pill tone={STATUS_TONES[scan.status]} label={t(`review.statuses.${scan.status}`)} />
          )
        }
      />
      {isFlagged && (
        <Pill
          isStrip
          tone="danger"
          icon="flag"
          label={isCheckIn ? describeHealthAnswer(scan) : describeInjuryAnswer(scan)}
        />
      )}
      <TimeWarnings times={scan} />
      {canDecide && (
        <ButtonRow
          secondary={
            <Button
              label={t('review.reject')}
              variant="secondary"
              size="compact"
              onPress={() => setDecision('reject')}
            />
          }
        >
          <Button
            label={t('review.accept')}
            icon="check"
            size="compact"
            onPress={() => setDecision('accept')}
          />
        </ButtonRow>
      )}
      {decision && (
        <ConfirmDialog
          icon={decision === 'accept' ? 'check' : 'x'}
          tone={decision === 'accept' ? 'info' : 'danger'}
          title={t(`review.${decision}Title`)}
          message={t(`review.${decision}Help`, { name: scan.workerName })}
          confirmLabel={t(`review.${decision}`)}
          onConfirm={() => submitDecision(decision)}
          onClose={() => setDecision(undefined)}
        />
      )}
    </Card>
  );
}

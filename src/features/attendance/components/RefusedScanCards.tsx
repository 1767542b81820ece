import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/Button';
import { ButtonRow } from '../../../shared/components/ButtonRow';
import { Card } from '../../../shared/components/Card';
import { ConfirmDialog } from '../../../shared/components/ConfirmDialog';
import { IconBadge } from '../../../shared/components/IconBadge';
import { Pill } from '../../../shared/components/Pill';
import { RowContent } from '../../../shared/components/Row';
import { getDisplayName } from '../../../shared/i18n/displayName';
import { useSite } from '../../../shared/session/SessionContext';
import { joinDetails } from '../../../shared/utils/text';
import {
  describeHealthAnswer,
  describeInjuryAnswer,
  formatTimeOnDate,
} from '../services/descriptions';
import { listScanSeries, type ScanSeries } from '../services/scanGroups';
import type { RefusedScan } from '../services/types';
import { useScanDecision } from '../viewmodels/useScanDecision';
import { TimeWarnings } from './TimeWarnings';

const STATUS_STYLES = {
  open: { tone: 'warning', icon: 'clock' },
  accepted: { tone: 'success', icon: 'check' },
  rejected: { tone: 'neutral', icon: 'x' },
  superseded: { tone: 'neutral', icon: 'repeat' },
} as const;

/** The distinct illnesses or injuries that the scans declare. */
function listDeclarations(series: ScanSeries): string[] {
  const descriptions = series
    .filter(scan => scan.healthStatus === 'abnormal' || scan.injured)
    .map(scan => (scan.injured ? describeInjuryAnswer(scan) : describeHealthAnswer(scan)));
  return [...new Set(descriptions)];
}

function RefusedScanCard({ series }: { series: ScanSeries }): ReactNode {
  const [scan] = series;
  const { t } = useTranslation('attendance');
  const canDecide = useSite().role === 'admin' && scan.status === 'open';
  const { decision, setDecision, submitDecision } = useScanDecision(series);
  const isCheckIn = scan.direction === 'checkIn';
  const style = STATUS_STYLES[scan.status];
  const lastRepeat = series.slice(1).at(-1);
  return (
    <Card stripTone={scan.status === 'open' ? 'warning' : undefined}>
      <RowContent
        title={`${t(`direction.${scan.direction}`)} ${formatTimeOnDate(scan.correctedAt, scan.date)}`}
        subtitle={joinDetails(
          t(`review.reasons.${scan.reason}`),
          lastRepeat &&
            t('review.repeats', {
              scanCount: series.length,
              time: formatTimeOnDate(lastRepeat.correctedAt, scan.date),
            }),
          scan.reviewerName,
        )}
        leading={<IconBadge icon={isCheckIn ? 'log-in' : 'log-out'} tone={style.tone} />}
        trailing={!canDecide && <Pill {...style} label={t(`review.statuses.${scan.status}`)} />}
      />
      {listDeclarations(series).map(label => (
        <Pill key={label} isStrip tone="danger" icon="flag" label={label} />
      ))}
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
          message={t(`review.${decision}Help`, { name: getDisplayName(scan.workerName) })}
          confirmLabel={t(`review.${decision}`)}
          onConfirm={() => submitDecision(decision)}
          onClose={() => setDecision(undefined)}
        />
      )}
    </Card>
  );
}

/** One card for each of a worker's scans, with its repeats. */
export function RefusedScanCards({ scans }: { scans: readonly RefusedScan[] }): ReactNode {
  return listScanSeries(scans).map(series => (
    <RefusedScanCard key={series[0].id} series={series} />
  ));
}

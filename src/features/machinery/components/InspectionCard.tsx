import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../shared/components/Card';
import { Pill } from '../../../shared/components/Pill';
import { SyncStatusStrip } from '../../../shared/components/SyncStatusStrip';
import { useStackNavigation } from '../../../shared/navigation/routes';
import { formatDateTime, formatTime } from '../../../shared/utils/siteTime';
import { joinDetails } from '../../../shared/utils/text';
import { getInspectionStatus, type Inspection } from '../services/inspections';
import { getChecklistLabel } from '../services/labels';
import { MachineSummary } from './MachineSummary';

interface Props {
  inspection: Inspection;
  /** The date of the list. Only today's list has inspections of other dates, which show their own. */
  listDate: string;
}

export function InspectionCard({ inspection, listDate }: Props): ReactNode {
  const { t } = useTranslation('machinery');
  const navigation = useStackNavigation();
  const { id, date, operatorName, occurredAt, items, queuedWrite } = inspection;
  const status = getInspectionStatus(inspection);
  const time = date === listDate ? formatTime(occurredAt) : formatDateTime(occurredAt, listDate);
  const details = joinDetails(operatorName, time, inspection.reinspectionOfId && t('reinspection'));
  const failedLabels = items.filter(item => item.result === 'fail').map(getChecklistLabel);
  return (
    <Card
      stripTone={status === 'doNotUse' ? 'danger' : undefined}
      onPress={() => navigation.navigate('MachineInspection', { inspectionId: id })}
    >
      <MachineSummary machine={inspection} status={status} details={details} />
      {status === 'doNotUse' && (
        <Pill
          isStrip
          tone="danger"
          icon="x"
          label={t('failedSummary', { labels: failedLabels.join(' / ') })}
        />
      )}
      {queuedWrite && <SyncStatusStrip isRefused={!!queuedWrite.refusalCode} />}
    </Card>
  );
}

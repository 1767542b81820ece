import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../shared/components/Card';
import { IconBadge } from '../../../shared/components/IconBadge';
import { Pill } from '../../../shared/components/Pill';
import { RowContent } from '../../../shared/components/Row';
import { useStackNavigation } from '../../../shared/navigation/routes';
import { formatDateTime, formatTime } from '../../../shared/utils/siteTime';
import { joinDetails } from '../../../shared/utils/text';
import { getInspectionStatus, type Inspection } from '../services/inspections';
import { getChecklistLabel, getMachineLabel } from '../services/labels';
import { STATUS_STYLES, StatusPill } from './StatusPill';

interface Props {
  inspection: Inspection;
  /** The date of the list; an inspection of another date shows its own. */
  listDate: string;
}

export function InspectionCard({ inspection, listDate }: Props): ReactNode {
  const { t } = useTranslation(['machinery', 'common']);
  const navigation = useStackNavigation();
  const { id, date, regNo, operatorName, occurredAt, items, syncState } = inspection;
  const status = getInspectionStatus(inspection);
  const { tone } = STATUS_STYLES[status];
  const time = date === listDate ? formatTime(occurredAt) : formatDateTime(occurredAt);
  const details = joinDetails(operatorName, time, inspection.reinspectionOfId && t('reinspection'));
  const failedLabels = items.filter(item => item.result === 'fail').map(getChecklistLabel);
  return (
    <Card
      stripTone={status === 'doNotUse' ? tone : undefined}
      onPress={() => navigation.navigate('MachineInspection', { inspectionId: id })}
    >
      <RowContent
        title={getMachineLabel(inspection)}
        subtitle={`${regNo}\n${details}`}
        leading={<IconBadge icon="truck" tone={tone} />}
        trailing={<StatusPill status={status} />}
      />
      {status === 'doNotUse' && (
        <Pill
          isStrip
          tone="danger"
          icon="x"
          label={t('failedSummary', { labels: failedLabels.join(' / ') })}
        />
      )}
      {syncState === 'pending' && (
        <Pill isStrip tone="warning" icon="cloud-off" label={t('common:pendingSync')} />
      )}
      {syncState === 'refused' && (
        <Pill isStrip tone="danger" icon="alert-circle" label={t('common:notAccepted')} />
      )}
    </Card>
  );
}

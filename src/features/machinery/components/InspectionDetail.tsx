import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/Button';
import { Card } from '../../../shared/components/Card';
import { DetailContainer } from '../../../shared/components/containers/DetailContainer';
import { DetailItem } from '../../../shared/components/DetailItem';
import { Pill } from '../../../shared/components/Pill';
import { Row, RowGroup } from '../../../shared/components/Row';
import { Section } from '../../../shared/components/Section';
import { getDisplayName } from '../../../shared/i18n/displayName';
import { useStackNavigation } from '../../../shared/navigation/routes';
import { useSite } from '../../../shared/session/SessionContext';
import { useRecords, type LoadState } from '../../../shared/sync/useRecords';
import { formatDate, formatTime } from '../../../shared/utils/siteTime';
import { joinDetails } from '../../../shared/utils/text';
import { PhotoStrip } from '../../files';
import { getInspectionStatus, type Inspection } from '../services/inspections';
import { getChecklistLabel, getMachineLabel } from '../services/labels';
import { FailedItemCard } from './FailedItemCard';
import { CallInspectorButton, ReinspectButton } from './FailureActions';
import { InspectionBanners } from './InspectionBanners';
import { RESULT_STYLES } from './ResultSelector';
import { StatusPill } from './StatusPill';

interface Props {
  inspection: Inspection;
  loadState: LoadState;
}

/** An operator sees no photos, because only administrators may read another member's files. */
export function InspectionDetail({ inspection, loadState }: Props): ReactNode {
  const { t } = useTranslation('machinery');
  const navigation = useStackNavigation();
  const isAdministrator = useSite().role === 'admin';
  const { date, occurredAt, items, inspectorId, reinspectionOfId } = inspection;
  const inspector = useRecords('administrator').find(({ userId }) => userId === inspectorId);
  const status = getInspectionStatus(inspection);
  const failedItems = items.filter(item => item.result === 'fail');
  const failureAction = isAdministrator ? (
    <ReinspectButton inspection={inspection} />
  ) : (
    inspector?.phone && <CallInspectorButton name={inspector.name} phone={inspector.phone} />
  );
  return (
    <DetailContainer
      title={getMachineLabel(inspection)}
      subtitle={joinDetails(inspection.regNo, inspection.operatorName)}
      headerActions={status === 'passed' && <StatusPill status={status} />}
      loadState={loadState}
      footer={status === 'doNotUse' && failureAction}
    >
      <InspectionBanners inspection={inspection} isAdministrator={isAdministrator} />
      {failedItems.length > 0 && (
        <Section title={t('failedItems')}>
          {failedItems.map(item => (
            <FailedItemCard
              key={item.label}
              inspection={inspection}
              item={item}
              canCreateFinding={isAdministrator}
            />
          ))}
        </Section>
      )}
      <Card>
        <DetailItem
          label={t(reinspectionOfId ? 'reinspection' : 'inspectedAt')}
          value={joinDetails(
            `${formatDate(date, 'withYear')} ${formatTime(occurredAt)}`,
            inspection.inspectorName,
          )}
        />
        <DetailItem label={t('operator')} value={getDisplayName(inspection.operatorName)} />
        {isAdministrator && <PhotoStrip fileIds={inspection.photoIds} />}
        {isAdministrator && reinspectionOfId && (
          <Button
            label={t('viewFailure')}
            variant="secondary"
            size="compact"
            onPress={() => navigation.push('MachineInspection', { inspectionId: reinspectionOfId })}
          />
        )}
      </Card>
      <Section title={t('checklist')}>
        <RowGroup>
          {items.map((item, index) => (
            <Row
              key={item.label}
              title={`${index + 1}. ${getChecklistLabel(item)}`}
              subtitle={item.note}
              trailing={
                <Pill label={t(`results.${item.result}`)} {...RESULT_STYLES[item.result]} />
              }
            />
          ))}
        </RowGroup>
      </Section>
    </DetailContainer>
  );
}

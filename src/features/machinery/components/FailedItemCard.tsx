import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/Button';
import { Card } from '../../../shared/components/Card';
import { RowContent } from '../../../shared/components/Row';
import { useStackNavigation } from '../../../shared/navigation/routes';
import type { Inspection, InspectionItem } from '../services/inspections';
import { getChecklistLabel, getMachineLabel } from '../services/labels';

interface Props {
  inspection: Inspection;
  item: InspectionItem;
  canCreateFinding: boolean;
}

export function FailedItemCard({ inspection, item, canCreateFinding }: Props): ReactNode {
  const { t } = useTranslation('machinery');
  const navigation = useStackNavigation();
  const label = getChecklistLabel(item);
  const machineName = `${getMachineLabel(inspection)} ${inspection.regNo}`;
  return (
    <Card stripTone="danger">
      <RowContent title={label} subtitle={item.note} />
      {canCreateFinding && (
        <Button
          label={t('createFinding')}
          icon="alert-triangle"
          variant="secondary"
          size="compact"
          onPress={() =>
            navigation.navigate('FindingForm', {
              hazard: t('findingHazard', { label, note: item.note }),
              location: machineName,
              photoIds: inspection.photoIds,
            })
          }
        />
      )}
    </Card>
  );
}

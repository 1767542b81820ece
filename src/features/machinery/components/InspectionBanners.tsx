import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Notice } from '../../../shared/components/Notice';
import { useStackNavigation } from '../../../shared/navigation/routes';
import { getInspectionStatus, type Inspection } from '../services/inspections';

interface Props {
  inspection: Inspection;
  isAdministrator: boolean;
}

export function InspectionBanners({ inspection, isAdministrator }: Props): ReactNode {
  const { t } = useTranslation('machinery');
  const navigation = useStackNavigation();
  const { clearedById, syncState } = inspection;
  const isUnusable = getInspectionStatus(inspection) === 'doNotUse';
  return (
    <>
      {isUnusable && (
        <Banner
          tone="danger"
          icon="slash"
          title={t('status.doNotUse')}
          message={t(isAdministrator ? 'doNotUseAdmin' : 'doNotUseOperator')}
        />
      )}
      {isUnusable && syncState && (
        <Notice tone="warning" icon="bell-off" text={t('operatorNotAlerted')} />
      )}
      {clearedById && (
        <Banner
          tone="success"
          icon="check"
          title={t('clearedTitle')}
          message={t('clearedMessage')}
          onPress={
            isAdministrator
              ? () => navigation.push('MachineInspection', { inspectionId: clearedById })
              : undefined
          }
        />
      )}
    </>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Notice } from '../../../shared/components/Notice';
import { RefusalNotice } from '../../../shared/components/RefusalNotice';
import { useStackNavigation } from '../../../shared/navigation/routes';
import { getInspectionStatus, type Inspection } from '../services/inspections';

interface Props {
  inspection: Inspection;
  isAdministrator: boolean;
}

export function InspectionBanners({ inspection, isAdministrator }: Props): ReactNode {
  const { t } = useTranslation('machinery');
  const navigation = useStackNavigation();
  const { clearedById, queuedWrite } = inspection;
  const isUnusable = getInspectionStatus(inspection) === 'doNotUse';
  return (
    <>
      {queuedWrite?.refusalCode && <RefusalNotice code={queuedWrite.refusalCode} />}
      {isUnusable && (
        <Banner
          tone="danger"
          icon="slash"
          title={t('status.doNotUse')}
          message={t(isAdministrator ? 'doNotUseAdmin' : 'doNotUseOperator')}
        />
      )}
      {isUnusable && queuedWrite && (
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

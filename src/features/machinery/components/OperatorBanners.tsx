import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../shared/components/Notice';
import { useStackNavigation } from '../../../shared/navigation/routes';
import { joinDetails } from '../../../shared/utils/text';
import { getMachineLabel } from '../services/labels';
import { useMachineStatus } from '../viewmodels/useInspections';

/** Keeps "Do not use" on the operator's home, so that a missed alert loses nothing. */
export function OperatorBanners(): ReactNode {
  const { t } = useTranslation('machinery');
  const navigation = useStackNavigation();
  return useMachineStatus().openFailures.map(failure => (
    <Banner
      key={failure.id}
      tone="danger"
      icon="slash"
      title={t('status.doNotUse')}
      message={joinDetails(getMachineLabel(failure), failure.regNo)}
      onPress={() => navigation.navigate('MachineInspection', { inspectionId: failure.id })}
    />
  ));
}

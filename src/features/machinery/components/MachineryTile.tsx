import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CountTile } from '../../../shared/components/CountTile';
import { Pill } from '../../../shared/components/Pill';
import { useStackNavigation } from '../../../shared/navigation/routes';
import { getDistinctMachines } from '../services/machine';
import { useMachineStatus } from '../viewmodels/useInspections';

export function MachineryTile(): ReactNode {
  const { t } = useTranslation('machinery');
  const navigation = useStackNavigation();
  const { openFailures, todayInspections } = useMachineStatus();
  const total = getDistinctMachines(openFailures).length;
  return (
    <CountTile
      icon="truck"
      count={todayInspections.length}
      label={t('title')}
      badge={total > 0 && <Pill tone="danger" label={t('failCount', { total })} />}
      onPress={() => navigation.navigate('Machinery')}
    />
  );
}

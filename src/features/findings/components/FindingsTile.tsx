import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CountTile } from '../../../shared/components/CountTile';
import { Pill } from '../../../shared/components/Pill';
import { useStackNavigation } from '../../../shared/navigation/routes';
import { useFindings } from '../viewmodels/useFindings';

export function FindingsTile(): ReactNode {
  const { t } = useTranslation('findings');
  const navigation = useStackNavigation();
  const openCount = useFindings().filter(item => item.status === 'open').length;
  return (
    <CountTile
      icon="alert-triangle"
      count={openCount}
      label={t('title')}
      badge={openCount > 0 && <Pill tone="warning" label={t('statuses.open')} />}
      onPress={() => navigation.navigate('Findings')}
    />
  );
}

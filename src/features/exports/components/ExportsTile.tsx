import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CountTile } from '../../../shared/components/CountTile';
import { Pill } from '../../../shared/components/Pill';
import { useStackNavigation } from '../../../shared/navigation/routes';
import { useRecords } from '../../../shared/sync/useRecords';

export function ExportsTile(): ReactNode {
  const { t } = useTranslation('exports');
  const navigation = useStackNavigation();
  const records = useRecords('recordExport');
  const isRunning = records.some(({ status }) => status === 'queued' || status === 'running');
  return (
    <CountTile
      icon="download"
      count={records.length}
      label={t('title')}
      badge={isRunning && <Pill tone="info" label={t('statuses.running')} />}
      onPress={() => navigation.navigate('Exports')}
    />
  );
}

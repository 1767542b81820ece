import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/Button';
import { ListContainer } from '../../../shared/components/containers/ListContainer';
import { Notice } from '../../../shared/components/Notice';
import { StateMessage } from '../../../shared/components/StateMessage';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { useFeedState, useRecords } from '../../../shared/sync/useRecords';
import { useToday } from '../../../shared/sync/useServerTime';
import { sortBy } from '../../../shared/utils/collections';
import { ExportCard } from '../components/ExportCard';
import { isUnfinished } from '../services/exportRequests';

export function ExportsScreen({ navigation }: ScreenProps<'Exports'>): ReactNode {
  const { t } = useTranslation('exports');
  const today = useToday();
  const loadState = useFeedState();
  const records = sortBy(useRecords('recordExport'), record => -Date.parse(record.createdAt));
  const isRunning = records.some(isUnfinished);
  const addButton = (
    <Button label={t('newExport')} icon="plus" onPress={() => navigation.navigate('ExportForm')} />
  );
  return (
    <ListContainer
      title={t('title')}
      subtitle={t('retention')}
      listHeader={isRunning && <Notice tone="info" icon="bell" text={t('runningHelp')} />}
      items={records}
      getKey={record => record.id}
      renderItem={record => <ExportCard record={record} today={today} />}
      loadState={loadState}
      emptyState={
        <StateMessage icon="download" title={t('emptyTitle')} message={t('emptyMessage')}>
          {addButton}
        </StateMessage>
      }
      footer={records.length > 0 && addButton}
    />
  );
}

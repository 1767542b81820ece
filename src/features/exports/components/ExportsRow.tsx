import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconBadge } from '../../../shared/components/IconBadge';
import { Pill } from '../../../shared/components/Pill';
import { Row, RowGroup } from '../../../shared/components/Row';
import { useStackNavigation } from '../../../shared/navigation/routes';
import { useRecords } from '../../../shared/sync/useRecords';
import { isUnfinished } from '../services/exportRequests';

export function ExportsRow(): ReactNode {
  const { t } = useTranslation('exports');
  const navigation = useStackNavigation();
  const isRunning = useRecords('recordExport').some(isUnfinished);
  return (
    <RowGroup>
      <Row
        title={t('title')}
        subtitle={t('summary')}
        leading={<IconBadge icon="download" />}
        trailing={isRunning && <Pill tone="info" icon="loader" label={t('statuses.running')} />}
        hasChevron
        onPress={() => navigation.navigate('Exports')}
      />
    </RowGroup>
  );
}

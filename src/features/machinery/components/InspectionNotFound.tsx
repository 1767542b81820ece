import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailContainer } from '../../../shared/components/containers/DetailContainer';
import { StateMessage } from '../../../shared/components/StateMessage';
import type { LoadState } from '../../../shared/sync/useRecords';

/** The screen of an inspection that is loading or absent. */
export function InspectionNotFound({ loadState }: { loadState?: LoadState }): ReactNode {
  const { t } = useTranslation('machinery');
  return (
    <DetailContainer
      title={t('inspection')}
      loadState={loadState}
      emptyState={
        <StateMessage icon="truck" title={t('notFoundTitle')} message={t('notFoundMessage')} />
      }
    />
  );
}

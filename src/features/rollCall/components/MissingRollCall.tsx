import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailContainer } from '../../../shared/components/containers/DetailContainer';
import { StateMessage } from '../../../shared/components/StateMessage';
import { useFeedState } from '../../../shared/sync/useRecords';

export function MissingRollCall(): ReactNode {
  const { t } = useTranslation(['rollCall', 'common']);
  return (
    <DetailContainer
      title={t('title')}
      loadState={useFeedState()}
      emptyState={
        <StateMessage
          icon="log-out"
          tone="neutral"
          title={t('missingTitle')}
          message={t('common:errors.not_found')}
        />
      }
    />
  );
}

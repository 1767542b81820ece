import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailContainer } from '../../../shared/components/containers/DetailContainer';
import { StateMessage } from '../../../shared/components/StateMessage';
import { useFeedState } from '../../../shared/sync/useRecords';

/** Stands in for a member's screen while the cache loads, and after their account is deleted. */
export function MissingMember(): ReactNode {
  const { t } = useTranslation('members');
  return (
    <DetailContainer
      title={t('title')}
      loadState={useFeedState()}
      emptyState={
        <StateMessage
          icon="user-x"
          tone="neutral"
          title={t('missingTitle')}
          message={t('missingMessage')}
        />
      }
    />
  );
}

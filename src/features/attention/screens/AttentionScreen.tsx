import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListContainer } from '../../../shared/components/containers/ListContainer';
import { StateMessage } from '../../../shared/components/StateMessage';
import { useFeedState } from '../../../shared/sync/useRecords';
import { GroupSection } from '../components/GroupSection';
import { countItems } from '../services/groups';
import { useAttentionGroups } from '../viewmodels/useAttentionGroups';

export function AttentionScreen(): ReactNode {
  const { t } = useTranslation('attention');
  const groups = useAttentionGroups();
  return (
    <ListContainer
      title={t('title')}
      subtitle={groups.length > 0 ? t('itemCount', { total: countItems(groups) }) : undefined}
      items={groups}
      getKey={group => group.category}
      renderItem={group => <GroupSection {...group} />}
      loadState={useFeedState()}
      emptyState={
        <StateMessage
          icon="check-circle"
          tone="success"
          title={t('emptyTitle')}
          message={t('emptyMessage')}
        />
      }
    />
  );
}

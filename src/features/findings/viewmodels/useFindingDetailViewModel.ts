import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../../shared/components/Toast';
import { useStackNavigation } from '../../../shared/navigation/routes';
import { useSite, useUserServices } from '../../../shared/session/SessionContext';
import { useFeedState, type LoadState } from '../../../shared/sync/useRecords';
import type { FindingItem } from '../services/findingItems';
import { useFinding } from './useFindings';

interface FindingDetailViewModel {
  finding?: FindingItem;
  loadState: LoadState;
  canResolve: boolean;
  canDelete: boolean;
  isDeleting: boolean;
  setIsDeleting(isDeleting: boolean): void;
  deleteFinding(): Promise<void>;
}

export function useFindingDetailViewModel(findingId: string): FindingDetailViewModel {
  const { t } = useTranslation('findings');
  const navigation = useStackNavigation();
  const showToast = useToast();
  const { api, feed } = useUserServices();
  const { siteId, userId } = useSite();
  const finding = useFinding(findingId);
  const [isDeleting, setIsDeleting] = useState(false);
  return {
    finding,
    loadState: useFeedState(),
    canResolve: finding?.status === 'open' && !finding.queuedWrite?.refusalCode,
    canDelete: finding?.authorId === userId && !finding.queuedWrite,
    isDeleting,
    setIsDeleting,
    async deleteFinding() {
      await api.delete('/findings/{id}', { params: { id: findingId } });
      await feed.pullSite(siteId);
      showToast(t('deleted'));
      navigation.goBack();
    },
  };
}

import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/Button';
import { ConfirmDialog } from '../../../shared/components/ConfirmDialog';
import { ListContainer } from '../../../shared/components/containers/ListContainer';
import { StateMessage } from '../../../shared/components/StateMessage';
import { useSite } from '../../../shared/session/SessionContext';
import { useFeedState } from '../../../shared/sync/useRecords';
import { useSiteList } from '../../lists';
import { InviteCard } from '../components/InviteCard';
import { NewInviteDialog } from '../components/NewInviteDialog';
import { NoCrewsNotice } from '../components/NoCrewsNotice';
import type { Invite } from '../services/inviteCodes';
import { useInvitesViewModel } from '../viewmodels/useInvitesViewModel';

export function InvitesScreen(): ReactNode {
  const { t } = useTranslation('invites');
  const model = useInvitesViewModel();
  const loadState = useFeedState();
  const hasCrews = useSiteList('crews').length > 0;
  const [isCreating, setIsCreating] = useState(false);
  const [inviteToRevoke, setInviteToRevoke] = useState<Invite>();
  return (
    <>
      <ListContainer
        title={t('title')}
        subtitle={useSite().siteName}
        loadState={loadState}
        listHeader={loadState.isLoaded && !hasCrews && <NoCrewsNotice />}
        items={model.invites}
        getKey={invite => invite.id}
        renderItem={invite => (
          <InviteCard
            invite={invite}
            onShare={() => model.shareInvite(invite)}
            onRevoke={() => setInviteToRevoke(invite)}
          />
        )}
        emptyState={<StateMessage icon="key" title={t('emptyTitle')} message={t('emptyMessage')} />}
        footer={<Button label={t('create')} icon="plus" onPress={() => setIsCreating(true)} />}
      />
      {isCreating && (
        <NewInviteDialog onCreate={model.createInvite} onClose={() => setIsCreating(false)} />
      )}
      {inviteToRevoke && (
        <ConfirmDialog
          icon="slash"
          tone="danger"
          title={t('revokeTitle', { code: inviteToRevoke.code })}
          message={t('revokeMessage')}
          confirmLabel={t('revoke')}
          onConfirm={() => model.revokeInvite(inviteToRevoke.id)}
          onClose={() => setInviteToRevoke(undefined)}
        />
      )}
    </>
  );
}

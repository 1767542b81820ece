import { useTranslation } from 'react-i18next';
import type { Role } from '../../../shared/api/types';
import { useDevice } from '../../../shared/device/DeviceContext';
import { useSite, useUserServices } from '../../../shared/session/SessionContext';
import { useRecords } from '../../../shared/sync/useRecords';
import { useNow } from '../../../shared/sync/useServerTime';
import { sortBy } from '../../../shared/utils/collections';
import { createId } from '../../../shared/utils/ids';
import { formatDateTime, MINUTE_MS } from '../../../shared/utils/siteTime';
import { isInviteUsable, type Invite } from '../services/inviteCodes';

interface InvitesViewModel {
  /** The codes that can still be used, newest first. */
  invites: Invite[];
  createInvite(role: Role): Promise<void>;
  revokeInvite(id: string): Promise<void>;
  shareInvite(invite: Invite): Promise<void>;
}

export function useInvitesViewModel(): InvitesViewModel {
  const { t } = useTranslation('invites');
  const { launcher } = useDevice();
  const { api, cache } = useUserServices();
  const { siteId, siteName } = useSite();
  const now = useNow(MINUTE_MS);
  const usableInvites = useRecords('invite').filter(invite => isInviteUsable(invite, now));
  return {
    invites: sortBy(usableInvites, invite => invite.createdAt, 'desc'),
    async createInvite(role) {
      await cache.saveRecords('invite', [
        await api.post('/invites', { body: { id: createId(), siteId, role } }),
      ]);
    },
    async revokeInvite(id) {
      await cache.saveRecords('invite', [
        await api.post('/invites/{id}/revoke', { params: { id } }),
      ]);
    },
    shareInvite: ({ code, expiresAt }) =>
      launcher.shareText(t('shareText', { site: siteName, time: formatDateTime(expiresAt), code })),
  };
}

import { useTranslation } from 'react-i18next';
import { useToast } from '../../../shared/components/Toast';
import { useDevice } from '../../../shared/device/DeviceContext';
import { eraseOutbox } from '../../../shared/session/eraseOutbox';
import { useAccount, useApi, useSession } from '../../../shared/session/SessionContext';

interface AccountActions {
  signOut(): Promise<void>;
  signOutOtherPhones(): Promise<void>;
  deleteAccount(): Promise<void>;
  leaveSite(siteId: string): Promise<void>;
}

export function useAccountActions(): AccountActions {
  const { t } = useTranslation('settings');
  const device = useDevice();
  const session = useSession();
  const api = useApi();
  const showToast = useToast();
  const { user } = useAccount();
  return {
    signOut: () => session.signOut(),
    async signOutOtherPhones() {
      await api.delete('/auth/other-sessions');
      showToast(t('otherPhones.done'));
    },
    async deleteAccount() {
      await api.delete('/account');
      await session.signOut();
      await eraseOutbox(device, user.id);
      showToast(t('deletion.done'));
    },
    async leaveSite(siteId) {
      await api.post('/memberships/leave', { body: { siteId } });
      await session.refreshAccount();
    },
  };
}

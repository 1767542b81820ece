import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailContainer } from '../../../shared/components/containers/DetailContainer';
import { useAccount } from '../../../shared/session/SessionContext';
import { formatPhone } from '../../../shared/utils/text';
import { AccountRows } from '../components/AccountRows';
import { SiteRows } from '../components/SiteRows';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation('settings');
  const { user, memberships } = useAccount();
  return (
    <DetailContainer title={t('title')} subtitle={formatPhone(user.phone)}>
      {memberships.length > 0 && <SiteRows />}
      <AccountRows />
    </DetailContainer>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../shared/components/Notice';
import { useStackNavigation } from '../../../shared/navigation/routes';
import { useOwnMember } from '../../../shared/sync/useRecords';

/** Asks a member who has no name for one. */
export function ProfileBanner(): ReactNode {
  const { t } = useTranslation('profile');
  const navigation = useStackNavigation();
  const member = useOwnMember();
  if (!member || member.name !== '') {
    return null;
  }
  return (
    <Banner
      tone="info"
      icon="user"
      title={t('banner.title')}
      message={t(`banner.${member.role}`)}
      onPress={() => navigation.navigate('Profile')}
    />
  );
}

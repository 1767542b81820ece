import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconBadge } from '../../../shared/components/IconBadge';
import { Banner } from '../../../shared/components/Notice';
import { Row } from '../../../shared/components/Row';
import { useStackNavigation } from '../../../shared/navigation/routes';
import { useSite } from '../../../shared/session/SessionContext';
import { useRecords } from '../../../shared/sync/useRecords';

export function InvitesRow(): ReactNode {
  const { t } = useTranslation('invites');
  const navigation = useStackNavigation();
  const { role } = useSite();
  return (
    role === 'admin' && (
      <Row
        leading={<IconBadge icon="key" />}
        title={t('title')}
        onPress={() => navigation.navigate('Invites')}
      />
    )
  );
}

/** The first step on a site that has no workers. */
export function InviteBanner(): ReactNode {
  const { t } = useTranslation('invites');
  const navigation = useStackNavigation();
  const hasWorkers = useRecords('member').some(
    member => member.role === 'worker' && !member.removedAt,
  );
  return (
    !hasWorkers && (
      <Banner
        tone="info"
        icon="user-plus"
        title={t('bannerTitle')}
        message={t('bannerMessage')}
        onPress={() => navigation.navigate('Invites')}
      />
    )
  );
}

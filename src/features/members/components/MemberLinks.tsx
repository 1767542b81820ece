import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CountTile } from '../../../shared/components/CountTile';
import { IconBadge } from '../../../shared/components/IconBadge';
import { Row } from '../../../shared/components/Row';
import { useStackNavigation } from '../../../shared/navigation/routes';
import { useSite } from '../../../shared/session/SessionContext';
import { useRecords } from '../../../shared/sync/useRecords';
import { MEMBER_FILTERS } from '../services/memberFilters';

export function MembersRow(): ReactNode {
  const { t } = useTranslation('members');
  const navigation = useStackNavigation();
  const { role } = useSite();
  return (
    role === 'admin' && (
      <Row
        leading={<IconBadge icon="users" />}
        title={t('title')}
        onPress={() => navigation.navigate('Members')}
      />
    )
  );
}

export function MembersTile(): ReactNode {
  const { t } = useTranslation('members');
  const navigation = useStackNavigation();
  const memberCount = useRecords('member').filter(MEMBER_FILTERS.all).length;
  return (
    <CountTile
      icon="user-check"
      count={memberCount}
      label={t('title')}
      onPress={() => navigation.navigate('Members')}
    />
  );
}

import { memo, type ReactNode } from 'react';
import { Avatar } from '../../../shared/components/Avatar';
import { Card } from '../../../shared/components/Card';
import { RowContent } from '../../../shared/components/Row';
import { getDisplayName } from '../../../shared/i18n/displayName';
import { useStackNavigation } from '../../../shared/navigation/routes';
import { formatPhone } from '../../../shared/utils/text';
import { LicenseNotice } from '../../credentials';
import type { Member } from '../services/memberFilters';
import { MemberStatusPill } from './MemberStatusPill';

interface Props {
  member: Member;
  details: string;
  today: string;
}

export const MemberCard = memo(function MemberCard({ member, details, today }: Props): ReactNode {
  const navigation = useStackNavigation();
  return (
    <Card onPress={() => navigation.navigate('MemberDetail', { userId: member.userId })}>
      <RowContent
        leading={<Avatar name={member.name} tone={member.removedAt ? 'neutral' : 'info'} />}
        title={getDisplayName(member.name)}
        subtitle={details || formatPhone(member.phone ?? '')}
        trailing={<MemberStatusPill member={member} />}
      />
      {!member.removedAt && <LicenseNotice member={member} today={today} />}
    </Card>
  );
});

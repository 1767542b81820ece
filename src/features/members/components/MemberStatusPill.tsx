import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill } from '../../../shared/components/Pill';
import type { Member } from '../services/memberFilters';

/** Renders nothing for the usual case: a current worker who has a phone. */
export function MemberStatusPill({ member }: { member: Member }): ReactNode {
  const { t } = useTranslation('members');
  if (member.removedAt) {
    return (
      <Pill
        tone="neutral"
        icon="user-x"
        label={t(member.removalReason === 'left' ? 'status.left' : 'status.removed')}
      />
    );
  }
  if (member.role === 'admin') {
    return <Pill tone="info" icon="shield" label={t('roles.admin')} />;
  }
  return (
    member.phone === null && <Pill tone="neutral" icon="phone-off" label={t('filters.noPhone')} />
  );
}

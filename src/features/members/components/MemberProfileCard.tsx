import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../../shared/components/Avatar';
import { Card } from '../../../shared/components/Card';
import { DetailItem } from '../../../shared/components/DetailItem';
import { RowContent } from '../../../shared/components/Row';
import { getDisplayName } from '../../../shared/i18n/displayName';
import { formatDate, getSiteDate } from '../../../shared/utils/siteTime';
import { formatPhone, joinDetails } from '../../../shared/utils/text';
import { CallButton } from '../../calls';
import { useListLabel } from '../../lists';
import type { Member } from '../services/memberFilters';

function formatInstantDate(instant: string): string {
  return formatDate(getSiteDate(instant), 'withYear');
}

export function MemberProfileCard({ member }: { member: Member }): ReactNode {
  const { t } = useTranslation(['members', 'profile']);
  const getJobLabel = useListLabel('jobs');
  const getCrewLabel = useListLabel('crews');
  const { phone, upperJob, lowerJob, crew, healthConsentAt, joinedAt, removedAt } = member;
  const name = getDisplayName(member.name);
  const job = joinDetails(upperJob && getJobLabel(upperJob), lowerJob && getJobLabel(lowerJob));
  return (
    <Card>
      <RowContent
        leading={<Avatar name={member.name} tone={removedAt ? 'neutral' : 'info'} />}
        title={name}
        subtitle={phone ? formatPhone(phone) : t('filters.noPhone')}
        trailing={phone && <CallButton name={name} phone={phone} />}
      />
      <DetailItem label={t('job')} value={job || t('notSet')} />
      <DetailItem label={t('profile:crew')} value={crew ? getCrewLabel(crew) : t('notSet')} />
      {member.role === 'worker' && (
        <DetailItem
          label={t('profile:consent.title')}
          value={
            healthConsentAt
              ? t('profile:consent.givenOn', { date: formatInstantDate(healthConsentAt) })
              : t('noConsent')
          }
        />
      )}
      <DetailItem label={t('joinedAt')} value={formatInstantDate(joinedAt)} />
      {removedAt && <DetailItem label={t('removedAt')} value={formatInstantDate(removedAt)} />}
    </Card>
  );
}

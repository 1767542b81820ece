import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../shared/components/Card';
import { DetailItem } from '../../../shared/components/DetailItem';
import { formatDate, getSiteDate } from '../../../shared/utils/siteTime';
import { formatPhone, joinDetails } from '../../../shared/utils/text';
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
  const job = joinDetails(upperJob && getJobLabel(upperJob), lowerJob && getJobLabel(lowerJob));
  return (
    <Card>
      <DetailItem label={t('profile:name')} value={member.name || t('notSet')} />
      <DetailItem label={t('phone')} value={phone ? formatPhone(phone) : t('filters.noPhone')} />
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

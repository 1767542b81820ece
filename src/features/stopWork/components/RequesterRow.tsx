import type { ReactNode } from 'react';
import { Avatar } from '../../../shared/components/Avatar';
import { RowContent } from '../../../shared/components/Row';
import { getDisplayName } from '../../../shared/i18n/displayName';
import { useRecords } from '../../../shared/sync/useRecords';
import { joinDetails } from '../../../shared/utils/text';
import { CallButton } from '../../calls';
import { useMemberLabels } from '../../lists';

export function RequesterRow({ userId, name }: { userId: string; name: string }): ReactNode {
  const getLabels = useMemberLabels();
  const member = useRecords('member').find(candidate => candidate.userId === userId);
  const labels = member && getLabels(member);
  const phone = member?.phone;
  const title = getDisplayName(name);
  return (
    <RowContent
      title={title}
      subtitle={joinDetails(labels?.job, labels?.crew)}
      leading={<Avatar name={name} />}
      trailing={phone && <CallButton name={title} phone={phone} />}
    />
  );
}

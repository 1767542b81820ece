import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { RecordOf } from '../../../shared/api/types';
import { Button } from '../../../shared/components/Button';
import { Card } from '../../../shared/components/Card';
import { IconBadge } from '../../../shared/components/IconBadge';
import { RowContent } from '../../../shared/components/Row';
import { useStackNavigation } from '../../../shared/navigation/routes';
import { useSite } from '../../../shared/session/SessionContext';
import { useToday } from '../../../shared/sync/useServerTime';
import { formatDate } from '../../../shared/utils/siteTime';
import { DocumentThumbnail } from '../../files';
import { getSavedFileId, type CredentialKind } from '../services/credentials';
import { getLicenseStatus } from '../services/licenseStatus';
import { LicenseNotice } from './LicenseNotice';

interface Props {
  member: RecordOf<'member'>;
  kind: CredentialKind;
  isEditable: boolean;
}

export function CredentialCard({ member, kind, isEditable }: Props): ReactNode {
  const { t } = useTranslation(['credentials', 'common']);
  const navigation = useStackNavigation();
  const today = useToday();
  const isOwn = member.userId === useSite().userId;
  const name = t(kind);
  const fileId = getSavedFileId(member, kind);
  const action = fileId ? 'edit' : 'add';

  function getSubtitle(): string {
    if (kind === 'license' && member.licenseExpiry) {
      const validity = t('validThrough', { date: formatDate(member.licenseExpiry, 'withYear') });
      const isExpired = getLicenseStatus(member, today) === 'expired';
      return [member.licenseNo, !isExpired && validity].filter(Boolean).join('\n');
    }
    if (fileId) {
      return t('onFile');
    }
    return t(isOwn && isEditable ? `${kind}Help` : 'notAdded');
  }

  return (
    <Card>
      <RowContent
        title={name}
        subtitle={getSubtitle()}
        leading={
          fileId ? (
            <DocumentThumbnail file={{ id: fileId }} label={name} />
          ) : (
            <IconBadge icon={kind === 'license' ? 'truck' : 'award'} tone="neutral" />
          )
        }
      />
      {kind === 'license' && <LicenseNotice member={member} today={today} />}
      {isEditable && (
        <Button
          label={t(`common:${action}`)}
          accessibilityLabel={t(action, { name })}
          icon={fileId ? 'edit-2' : 'plus'}
          variant="secondary"
          size="compact"
          onPress={() => navigation.navigate('CredentialForm', { kind, userId: member.userId })}
        />
      )}
    </Card>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconBadge } from '../../../shared/components/IconBadge';
import { Row, RowGroup } from '../../../shared/components/Row';
import { useStackNavigation } from '../../../shared/navigation/routes';
import { useOwnMember } from '../../../shared/sync/useRecords';

export function CertificateReminder(): ReactNode {
  const { t } = useTranslation('credentials');
  const navigation = useStackNavigation();
  const member = useOwnMember();
  if (!member || member.eduCertFileId) {
    return null;
  }
  return (
    <RowGroup>
      <Row
        title={t('certificateReminder')}
        subtitle={t('certificateHelp')}
        leading={<IconBadge icon="award" tone="warning" />}
        onPress={() => navigation.navigate('CredentialForm', { kind: 'certificate' })}
      />
    </RowGroup>
  );
}

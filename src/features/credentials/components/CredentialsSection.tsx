import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { RecordOf } from '../../../shared/api/types';
import { Section } from '../../../shared/components/Section';
import { useOwnMember, useRecords } from '../../../shared/sync/useRecords';
import { CredentialCard } from './CredentialCard';

function CredentialsSection(props: { member: RecordOf<'member'>; isEditable: boolean }): ReactNode {
  const { t } = useTranslation('credentials');
  return (
    <Section title={t('title')}>
      <CredentialCard kind="certificate" {...props} />
      <CredentialCard kind="license" {...props} />
    </Section>
  );
}

export function OwnCredentials(): ReactNode {
  const member = useOwnMember();
  return member && <CredentialsSection member={member} isEditable />;
}

/** An administrator keeps the credentials of a member who has no phone. */
export function MemberCredentials({ userId }: { userId: string }): ReactNode {
  const member = useRecords('member').find(record => record.userId === userId);
  return (
    member && (
      <CredentialsSection member={member} isEditable={member.phone === null && !member.removedAt} />
    )
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../../shared/components/Row';
import { Section } from '../../../shared/components/Section';
import { useStackNavigation } from '../../../shared/navigation/routes';
import { useOwnRequests } from '../viewmodels/useSignatureRequests';
import { OwnRequestRow } from './OwnRequestRow';

const MAX_ROW_COUNT = 3;

/** Home's list of what the signed-in user has to sign. It reads the cache, so it needs no alert. */
export function PendingSignatures(): ReactNode {
  const { t } = useTranslation('signatures');
  const navigation = useStackNavigation();
  const requests = useOwnRequests().filter(request => request.status === 'pending');
  if (requests.length === 0) {
    return null;
  }
  const seeAll = { label: t('seeAll'), onPress: () => navigation.navigate('SignatureHistory') };
  return (
    <Section
      title={t('toSign', { requestCount: requests.length })}
      action={requests.length > MAX_ROW_COUNT ? seeAll : undefined}
    >
      <RowGroup>
        {requests.slice(0, MAX_ROW_COUNT).map(request => (
          <OwnRequestRow key={request.id} request={request} />
        ))}
      </RowGroup>
    </Section>
  );
}

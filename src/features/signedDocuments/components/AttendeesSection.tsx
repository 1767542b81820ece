import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconBadge } from '../../../shared/components/IconBadge';
import { LoadingState } from '../../../shared/components/LoadingState';
import { Row, RowGroup } from '../../../shared/components/Row';
import { Section } from '../../../shared/components/Section';
import { useStackNavigation } from '../../../shared/navigation/routes';
import type { LoadState } from '../../../shared/sync/useRecords';
import { colors } from '../../../shared/theme';
import { hasEveryAttendee, type SignatureRequest, type SignedDocument } from '../../signatures';
import { SignerRow } from './SignerRow';

const MAX_ROW_COUNT = 5;

interface Props {
  document: SignedDocument;
  attendees: SignatureRequest[];
  pendingCount: number;
  loadState: LoadState;
  onRemind(): void;
}

export function AttendeesSection({
  document,
  attendees,
  pendingCount,
  loadState,
  onRemind,
}: Props): ReactNode {
  const { t } = useTranslation('signedDocuments');
  const navigation = useStackNavigation();
  const documentId = document.id;
  const isSigning = document.status === 'signing';
  return (
    <>
      <Section
        title={t('attendees')}
        action={
          pendingCount > 0 ? { label: t('remind', { pendingCount }), onPress: onRemind } : undefined
        }
      >
        {hasEveryAttendee(document, attendees) ? (
          <RowGroup>
            {attendees.slice(0, MAX_ROW_COUNT).map(request => (
              <SignerRow key={request.id} request={request} />
            ))}
            {attendees.length > MAX_ROW_COUNT && (
              <Row
                title={t('allAttendees', { attendeeCount: attendees.length })}
                titleColor={colors.action}
                onPress={() => navigation.navigate('DocumentAttendees', { documentId })}
              />
            )}
          </RowGroup>
        ) : (
          <LoadingState loadState={loadState} />
        )}
      </Section>
      {(pendingCount > 0 || isSigning) && (
        <RowGroup>
          {pendingCount > 0 && (
            <Row
              title={t('handOver')}
              subtitle={t('handOverHint')}
              leading={<IconBadge icon="smartphone" />}
              onPress={() =>
                navigation.navigate('DocumentAttendees', { documentId, isHandOver: true })
              }
            />
          )}
          {isSigning && (
            <Row
              title={t('changeAttendees')}
              leading={<IconBadge icon="user-plus" />}
              onPress={() => navigation.navigate('AttendeePicker', { documentId })}
            />
          )}
        </RowGroup>
      )}
    </>
  );
}

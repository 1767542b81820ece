import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/Button';
import { ListContainer } from '../../../shared/components/containers/ListContainer';
import { NoMatchesMessage } from '../../../shared/components/NoMatchesMessage';
import { Notice } from '../../../shared/components/Notice';
import { RowGroup } from '../../../shared/components/Row';
import { SearchField } from '../../../shared/components/SearchField';
import { StateMessage } from '../../../shared/components/StateMessage';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { useSearchMatcher } from '../../../shared/utils/useSearchMatcher';
import { useListLabel } from '../../lists';
import { useSignedDocument } from '../../signatures';
import { SignerRow } from '../components/SignerRow';
import { countSignedAttendees, selectAttendees } from '../services/progress';

export function DocumentAttendeesScreen({
  navigation,
  route,
}: ScreenProps<'DocumentAttendees'>): ReactNode {
  const { t } = useTranslation(['signedDocuments', 'common']);
  const { documentId, isHandOver } = route.params;
  const { document, requests, loadState } = useSignedDocument(documentId);
  const getCrewLabel = useListLabel('crews');
  const [searchText, setSearchText] = useState('');
  // The next attendee starts from the whole list.
  useEffect(() => navigation.addListener('blur', () => setSearchText('')), [navigation]);
  const attendees = useMemo(() => selectAttendees(requests), [requests]);
  const pending = attendees.filter(request => request.status === 'pending');
  const matchesSearch = useSearchMatcher(searchText);
  const listed = (isHandOver ? pending : attendees).filter(({ userName, crew }) =>
    matchesSearch([userName, crew, crew && getCrewLabel(crew)]),
  );
  const attendeeCount = document?.attendeeCount ?? 0;
  const isHandOverFinished = isHandOver && pending.length === 0;

  return (
    <ListContainer
      title={t(isHandOver ? 'handOver' : 'attendees')}
      subtitle={t('progress', {
        signedCount: document ? countSignedAttendees(document, requests) : 0,
        attendeeCount,
      })}
      toolbar={
        !isHandOverFinished && (
          <SearchField label={t('searchMembers')} value={searchText} onChangeText={setSearchText} />
        )
      }
      listHeader={
        isHandOver &&
        listed.length > 0 && <Notice tone="info" icon="eye" text={t('handOverInstruction')} />
      }
      items={listed}
      searchText={searchText}
      getKey={request => request.id}
      renderItem={request => (
        <RowGroup>
          <SignerRow request={request} />
        </RowGroup>
      )}
      loadState={loadState}
      emptyState={
        isHandOverFinished ? (
          <StateMessage
            icon="check"
            tone="success"
            title={t('everyoneSigned')}
            message={t('handOverFinished')}
          >
            <Button label={t('common:done')} onPress={navigation.goBack} />
          </StateMessage>
        ) : (
          <NoMatchesMessage />
        )
      }
    />
  );
}

import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/Button';
import { ButtonRow } from '../../../shared/components/ButtonRow';
import { ConfirmDialog } from '../../../shared/components/ConfirmDialog';
import { DetailContainer } from '../../../shared/components/containers/DetailContainer';
import { Notice } from '../../../shared/components/Notice';
import { RowGroup } from '../../../shared/components/Row';
import { Section } from '../../../shared/components/Section';
import { Slot } from '../../../shared/feature/Slot';
import { useStackNavigation } from '../../../shared/navigation/routes';
import type { LoadState } from '../../../shared/sync/useRecords';
import { useToday } from '../../../shared/sync/useServerTime';
import { formatDateTime } from '../../../shared/utils/siteTime';
import { joinDetails } from '../../../shared/utils/text';
import { useAnnouncement } from '../../../shared/utils/useAnnouncement';
import { PhotoStrip } from '../../files';
import {
  AppendedNotes,
  DocumentText,
  formatDocumentTime,
  type SignatureRequest,
  type SignedDocument,
} from '../../signatures';
import { isMeetingKind, isMissingDuration } from '../services/draftValues';
import { countSignedAttendees } from '../services/progress';
import { useSigningProgressViewModel } from '../viewmodels/useSigningProgressViewModel';
import { AttendeesSection } from './AttendeesSection';
import { DocumentPanel } from './DocumentPanel';
import { HazardsSection } from './HazardsSection';
import { MissingDurationNotice } from './MissingDurationNotice';
import { SignerRow } from './SignerRow';
import { SigningProgressBar } from './SigningProgressBar';
import { SourceLinks } from './SourceLinks';
import { StatusPill } from './StatusPill';

interface Props {
  document: SignedDocument;
  requests: SignatureRequest[];
  loadState: LoadState;
}

/** A document that is in signing or locked. */
export function SigningProgress({ document, requests, loadState }: Props): ReactNode {
  const { t } = useTranslation(['signedDocuments', 'signatures']);
  const navigation = useStackNavigation();
  const today = useToday();
  const { attendees, leaderRequest, pendingCount, lockDocument, remindAttendees } =
    useSigningProgressViewModel(document, requests);
  const [dialog, setDialog] = useState<'lock' | 'remind'>();
  const { id: documentId, kind, status, lockedAt, lockedByName } = document;
  const lockText = lockedAt
    ? joinDetails(
        t('lockedAt', { time: formatDateTime(lockedAt, today) }),
        lockedByName ?? t('everyoneSigned'),
      )
    : undefined;
  // The last signature locks the document with no action on this phone.
  useAnnouncement(lockText);
  const openNoteForm = (): void => navigation.navigate('AppendNote', { documentId });

  return (
    <DetailContainer
      title={t(`signatures:kinds.${kind}`)}
      subtitle={formatDocumentTime(document, today)}
      headerActions={<StatusPill status={status} />}
      headerSummary={
        <DocumentPanel document={document} leaderName={document.leaderName}>
          <SigningProgressBar
            signedCount={countSignedAttendees(document, requests)}
            attendeeCount={document.attendeeCount}
          />
        </DocumentPanel>
      }
      loadState={loadState}
      footer={
        <ButtonRow secondary={<Slot name="signedDocumentActions" documentId={documentId} />}>
          {lockedAt ? (
            <Button label={t('addNote')} icon="plus" onPress={openNoteForm} />
          ) : (
            <Button label={t('submitAndLock')} icon="lock" onPress={() => setDialog('lock')} />
          )}
        </ButtonRow>
      }
    >
      {lockText && <Notice tone="success" icon="lock" text={lockText} />}
      {!isMeetingKind(kind) && (
        <HazardsSection document={document} keyRiskRowId={document.keyRiskRowId} />
      )}
      <AttendeesSection
        document={document}
        attendees={attendees}
        pendingCount={pendingCount}
        loadState={loadState}
        onRemind={() => setDialog('remind')}
      />
      {leaderRequest && (
        <Section title={t('leaderSignature')}>
          <RowGroup>
            <SignerRow request={leaderRequest} />
          </RowGroup>
        </Section>
      )}
      <Section
        title={t('details')}
        action={lockedAt ? undefined : { label: t('addNote'), icon: 'plus', onPress: openNoteForm }}
      >
        {isMissingDuration(document) && <MissingDurationNotice />}
        <DocumentText document={document} hasTitle={isMeetingKind(kind)} />
      </Section>
      <PhotoStrip fileIds={document.photoIds} />
      <AppendedNotes documentId={documentId} />
      <SourceLinks sources={document.copy.sources} />

      {dialog === 'lock' && (
        <ConfirmDialog
          icon="lock"
          title={t('lockTitle')}
          message={t('lockMessage', { pendingCount })}
          confirmLabel={t('lock')}
          onConfirm={lockDocument}
          onClose={() => setDialog(undefined)}
        />
      )}
      {dialog === 'remind' && (
        <ConfirmDialog
          icon="bell"
          title={t('remindTitle')}
          message={t('remindMessage', { pendingCount })}
          confirmLabel={t('sendReminder')}
          onConfirm={remindAttendees}
          onClose={() => setDialog(undefined)}
        />
      )}
    </DetailContainer>
  );
}

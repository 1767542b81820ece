import i18next from 'i18next';
import type { Feature } from '../../shared/feature/feature';
import { PendingSignatures } from './components/PendingSignatures';
import { SignatureHistoryRow } from './components/SignatureHistoryRow';
import './routes';
import { DocumentReaderScreen } from './screens/DocumentReaderScreen';
import { SignatureHistoryScreen } from './screens/SignatureHistoryScreen';
import { SignDocumentScreen } from './screens/SignDocumentScreen';
import { describeSignatureAlert } from './services/describeSignatureAlert';
import { SIGN_PATH } from './services/signatureRequests';

export { AppendedNotes } from './components/AppendedNotes';
export { DocumentText } from './components/DocumentText';
export { DocumentUnavailable } from './components/DocumentUnavailable';
export { RequestStatusPill } from './components/RequestStatusPill';
export { SignatureDetails } from './components/SignatureDetails';
export { TopHazards } from './components/TopHazards';
export {
  formatDocumentTime,
  KIND_ICONS,
  rankRiskRows,
  type DocumentKind,
  type SignedDocument,
} from './services/documents';
export { hasEveryAttendee, type SignatureRequest } from './services/signatureRequests';
export { findWorkLog, getWorkLogDestination } from './services/workLogs';
export { useDocumentTitle } from './viewmodels/useDocumentTitle';
export { useSignatureRequests } from './viewmodels/useSignatureRequests';
export { useSignedDocument } from './viewmodels/useSignedDocument';

export const signaturesFeature: Feature = {
  screens: [
    { name: 'SignDocument', component: SignDocumentScreen, access: 'member' },
    { name: 'DocumentReader', component: DocumentReaderScreen, access: 'member' },
    { name: 'SignatureHistory', component: SignatureHistoryScreen, access: 'member' },
  ],
  slots: {
    workerSections: [PendingSignatures],
    adminSections: [PendingSignatures],
    settingsRows: [SignatureHistoryRow],
  },
  alerts: {
    signatureRequested: {
      icon: 'edit-3',
      tone: 'warning',
      describeAlert: describeSignatureAlert,
      getDestination: alert => ({ name: 'SignDocument', params: { documentId: alert.recordId } }),
    },
  },
  queuedWrites: {
    [SIGN_PATH]: {
      icon: 'edit-3',
      describeWrite: () => ({ title: i18next.t('signatures:signature') }),
      getCorrectionDestination: ({ params, body: { signerId, signerRole }, refusalCode }) =>
        refusalCode === 'already_signed' || refusalCode === 'signature_not_requested'
          ? undefined
          : { name: 'SignDocument', params: { documentId: params.id, signerId, signerRole } },
    },
  },
};

import '../../shared/navigation/routes';
import type { SignerRole } from './services/signatureRequests';

declare module '../../shared/navigation/routes' {
  interface RouteParams {
    /** With the `signerId` of another member, the signed-in administrator is the witness. */
    SignDocument: { documentId: string; signerRole?: SignerRole; signerId?: string };
    DocumentReader: { documentId: string };
    SignatureHistory: undefined;
  }
}

import '../../shared/navigation/routes';
import type { CredentialKind } from './services/credentials';

declare module '../../shared/navigation/routes' {
  interface RouteParams {
    /** `userId` defaults to the signed-in user. */
    CredentialForm: { kind: CredentialKind; userId?: string };
  }
}

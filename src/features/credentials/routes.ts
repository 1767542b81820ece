import '../../shared/navigation/routes';
import type { CredentialKind } from './services/credentials';

declare module '../../shared/navigation/routes' {
  interface RouteParams {
    CredentialForm: { kind: CredentialKind };
  }
}

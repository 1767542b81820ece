import '../../shared/navigation/routes';

declare module '../../shared/navigation/routes' {
  interface RouteParams {
    WebDocuments: undefined;
    WebDocument: { documentId: string };
  }
}

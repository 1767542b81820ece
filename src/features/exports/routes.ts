import '../../shared/navigation/routes';

declare module '../../shared/navigation/routes' {
  interface RouteParams {
    Exports: undefined;
    ExportForm: undefined;
  }
}

import '../../shared/navigation/routes';
import type { ListKind } from './services/listLabels';

declare module '../../shared/navigation/routes' {
  interface RouteParams {
    SiteLists: undefined;
    SiteList: { kind: ListKind };
    /** Without `entryName`, the form adds an entry. */
    ListEntryForm: { kind: ListKind; entryName?: string };
  }
}

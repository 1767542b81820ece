import '../../shared/navigation/routes';

declare module '../../shared/navigation/routes' {
  interface RouteParams {
    /** `replacesId` is a refused queued write that the form corrects. */
    StopWorkForm: { replacesId: string } | undefined;
    StopWorkList: undefined;
    StopWorkDetail: { requestId: string };
  }
}

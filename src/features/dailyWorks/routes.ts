import '../../shared/navigation/routes';

declare module '../../shared/navigation/routes' {
  interface RouteParams {
    DailyWorks: undefined;
    /** Without `dailyWorkId`, the form adds a work to today. */
    DailyWorkForm: { dailyWorkId?: string } | undefined;
  }
}

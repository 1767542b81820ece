import '../../shared/navigation/routes';

declare module '../../shared/navigation/routes' {
  interface RouteParams {
    RollCallHistory: undefined;
    /** `rollCallId` is the id of the roll call, or of a start that joined it. */
    RollCallBoard: { rollCallId: string };
    RollCallAnswer: { rollCallId: string };
  }
}

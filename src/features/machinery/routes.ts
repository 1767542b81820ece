import '../../shared/navigation/routes';

declare module '../../shared/navigation/routes' {
  interface RouteParams {
    Machinery: undefined;
    /** With `draftId`, the form edits that draft's machine. */
    MachineForm: { draftId: string } | undefined;
    /** Saves the choice as `operatorUserId` in the form draft named `draftName`. */
    OperatorPicker: { draftName: string };
    MachineChecklist: { draftId: string };
    MachineInspection: { inspectionId: string };
  }
}

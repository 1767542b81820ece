import '../../shared/navigation/routes';

declare module '../../shared/navigation/routes' {
  interface RouteParams {
    SignedDocuments: undefined;
    /** The editor of a draft; otherwise the document with its signing progress. */
    SignedDocument: { documentId: string };
    TbmWorkPicker: { date: string };
    AttendeePicker: { documentId: string };
    LeaderPicker: { documentId: string };
    KeyHazardPicker: { documentId: string };
    /** With `isHandOver`, only the attendees who have not signed. */
    DocumentAttendees: { documentId: string; isHandOver?: boolean };
    AppendNote: { documentId: string };
  }
}

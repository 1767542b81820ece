import '../../shared/navigation/routes';

export interface FindingFormParams {
  /** Prefills the form, as from a failed inspection item. */
  hazard?: string;
  location?: string;
  photoIds?: string[];
  /** The refused write that the form corrects. */
  writeId?: string;
}

declare module '../../shared/navigation/routes' {
  interface RouteParams {
    Findings: undefined;
    FindingForm: FindingFormParams | undefined;
    FindingDetail: { findingId: string };
    FindingResolution: { findingId: string };
  }
}

import '../../shared/navigation/routes';
import type { BoardFilter } from './services/board';
import type { EntryMode } from './services/manualEntry';

declare module '../../shared/navigation/routes' {
  interface RouteParams {
    /** `replacesId` is a refused queued write that the new scan corrects. */
    CheckIn: { replacesId?: string } | undefined;
    CheckOut: { replacesId?: string } | undefined;
    HealthReport: undefined;
    AttendanceBoard: { filter?: BoardFilter } | undefined;
    WorkerDay: { userId: string; date: string };
    SiteCode: undefined;
    ScanReview: undefined;
    AttendanceEntry: { userId: string; date: string; mode: EntryMode };
    HealthFollowUp: { flagId: string };
  }
}

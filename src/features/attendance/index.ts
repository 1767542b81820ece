import './routes';
import type { Feature } from '../../shared/feature/feature';
import { AttendanceSummary, AttendanceTile, FlaggedCount } from './components/AdminHomeParts';
import { MemberAttendanceRow } from './components/MemberAttendanceRow';
import { SiteCodePrefetcher } from './components/SiteCodePrefetcher';
import { WorkerLinks } from './components/WorkerLinks';
import { WorkerStatusPanel } from './components/WorkerStatusPanel';
import { AttendanceBoardScreen } from './screens/AttendanceBoardScreen';
import { AttendanceEntryScreen } from './screens/AttendanceEntryScreen';
import { HealthFollowUpScreen } from './screens/HealthFollowUpScreen';
import { HealthReportScreen } from './screens/HealthReportScreen';
import { ScanReviewScreen } from './screens/ScanReviewScreen';
import { CheckInScreen, CheckOutScreen } from './screens/ScanScreen';
import { SiteCodeScreen } from './screens/SiteCodeScreen';
import { WorkerDayScreen } from './screens/WorkerDayScreen';
import { alertPresenters, queuedWritePresenters } from './services/presenters';

export { describeFlag } from './services/descriptions';
export { groupOpenScans, type ScanGroup } from './services/scanGroups';
export { getOnSiteUserIds, listMissedCheckOuts, listOpenShifts } from './services/shifts';
export { useOnSiteUserIds } from './viewmodels/useOnSiteUserIds';

export const attendanceFeature: Feature = {
  screens: [
    { name: 'CheckIn', component: CheckInScreen, access: 'member' },
    { name: 'CheckOut', component: CheckOutScreen, access: 'member' },
    { name: 'HealthReport', component: HealthReportScreen, access: 'member' },
    { name: 'WorkerDay', component: WorkerDayScreen, access: 'member' },
    { name: 'AttendanceBoard', component: AttendanceBoardScreen, access: 'admin' },
    { name: 'SiteCode', component: SiteCodeScreen, access: 'admin' },
    { name: 'ScanReview', component: ScanReviewScreen, access: 'admin' },
    { name: 'AttendanceEntry', component: AttendanceEntryScreen, access: 'admin' },
    { name: 'HealthFollowUp', component: HealthFollowUpScreen, access: 'admin' },
  ],
  slots: {
    adminSummary: [AttendanceSummary],
    adminCounts: [FlaggedCount],
    adminTiles: [AttendanceTile],
    workerSummary: [WorkerStatusPanel],
    workerLinks: [WorkerLinks],
    memberSections: [MemberAttendanceRow],
    background: [SiteCodePrefetcher],
  },
  alerts: alertPresenters,
  queuedWrites: queuedWritePresenters,
};

import type { RecordOf } from '../../../shared/api/types';
import type { QueuedWriteOf } from '../../../shared/sync/queuedWrite';

export type Attendance = RecordOf<'attendance'>;
export type HealthFlag = RecordOf<'healthFlag'>;
export type RefusedScan = RecordOf<'refusedScan'>;
export type Member = RecordOf<'member'>;
export type QueuedScan =
  QueuedWriteOf<'/attendance/check-in'> | QueuedWriteOf<'/attendance/check-out'>;
export type ScanDirection = RefusedScan['direction'];
export type DeclarationKind = HealthFlag['kind'];
export type AttendanceStatus = 'notArrived' | 'onSite' | 'left' | 'noCheckOut' | 'inReview';

import type { RecordOf } from '../../../shared/api/types';

export type Attendance = RecordOf<'attendance'>;
export type HealthFlag = RecordOf<'healthFlag'>;
export type RefusedScan = RecordOf<'refusedScan'>;
export type Member = RecordOf<'member'>;
export type ScanDirection = RefusedScan['direction'];
export type DeclarationKind = HealthFlag['kind'];
export type AttendanceStatus = 'notArrived' | 'onSite' | 'left' | 'noCheckOut' | 'inReview';

import type { QueuedWriteOf } from '../../../shared/sync/queuedWrite';
import { sortBy } from '../../../shared/utils/collections';
import { addDays, getSiteDate } from '../../../shared/utils/siteTime';
import { correctTime, isCheckInInReview, isShiftOpen } from './shifts';
import type {
  Attendance,
  AttendanceStatus,
  DeclarationKind,
  HealthFlag,
  QueuedScan,
  RefusedScan,
} from './types';

type Shift = Pick<
  Attendance,
  'date' | 'checkInAt' | 'shiftStartedAt' | 'checkOutAt' | 'healthStatus' | 'injured'
>;

interface OwnAttendance {
  records: readonly Attendance[];
  flags: readonly HealthFlag[];
  scans: readonly RefusedScan[];
  queuedScans: QueuedScan[];
  queuedReports: QueuedWriteOf<'/health-flags'>[];
  now: Date;
  /** The server's clock minus the phone's. */
  clockOffsetMs: number;
}

export interface OwnStatus {
  status: Exclude<AttendanceStatus, 'noCheckOut'>;
  /** Today's shift, or one that began yesterday and is open or ended today. */
  shift?: Shift;
  /** An illness or injury of the shift or of today outranks a normal answer at check-in. */
  health?: DeclarationKind | 'normal';
  hasScanInReview: boolean;
  /** `again` follows a check-out on the same date, and goes to an administrator for review. */
  checkInOffer?: 'first' | 'again';
  canCheckOut: boolean;
  /** Yesterday's date, if its record stayed open. */
  missedCheckOutDate?: string;
}

/** Returns the shifts, oldest first, as they will be once the server accepts `pendingScans`. */
function applyPendingScans(
  { records, clockOffsetMs }: OwnAttendance,
  pendingScans: QueuedScan[],
): Shift[] {
  const shifts: Shift[] = sortBy(records, record => record.date);
  for (const { body } of sortBy(pendingScans, write => write.sequenceNumber)) {
    const scannedAt = correctTime(body.occurredAt, clockOffsetMs);
    const date = getSiteDate(scannedAt);
    const latest = shifts.at(-1);
    if ('injured' in body) {
      if (latest && isShiftOpen(latest, scannedAt)) {
        shifts[shifts.length - 1] = {
          ...latest,
          checkOutAt: body.occurredAt,
          injured: body.injured,
        };
      }
    } else if (!latest || latest.date < date || (latest.date === date && latest.checkOutAt)) {
      shifts.push({
        date,
        checkInAt: body.occurredAt,
        shiftStartedAt: scannedAt.toISOString(),
        healthStatus: body.healthStatus,
        checkOutAt: null,
        injured: null,
      });
    }
  }
  return shifts;
}

function getHealth(
  shift: Shift | undefined,
  { flags, queuedReports, clockOffsetMs }: OwnAttendance,
  today: string,
): OwnStatus['health'] {
  const reports = queuedReports.map(({ body }) => ({
    kind: body.kind,
    date: getSiteDate(correctTime(body.occurredAt, clockOffsetMs)),
  }));
  const kinds = [...flags, ...reports]
    .filter(({ date }) => date === today || date === shift?.date)
    .map(flag => flag.kind);
  if (shift?.injured || kinds.includes('injury')) {
    return 'injury';
  }
  if (shift?.healthStatus === 'abnormal' || kinds.length > 0) {
    return 'abnormalHealth';
  }
  return shift?.healthStatus ?? undefined;
}

export function getOwnStatus(attendance: OwnAttendance): OwnStatus {
  const { scans, queuedScans, now } = attendance;
  const today = getSiteDate(now);
  const pendingScans = queuedScans.filter(write => !write.refusalCode);
  const latest = applyPendingScans(attendance, pendingScans).at(-1);
  const isOnSite = !!latest && isShiftOpen(latest, now);
  const isToday = latest?.date === today;
  const hasLeftToday =
    !!latest?.checkOutAt && (isToday || getSiteDate(latest.checkOutAt) === today);
  const isInReview = scans.some(scan => isCheckInInReview(scan, now));
  const restingStatus = hasLeftToday ? 'left' : 'notArrived';
  const isMissed = !!latest && !latest.checkOutAt && !isOnSite && latest.date >= addDays(today, -1);
  const repeatOffer = isOnSite ? undefined : 'again';
  const shift = isOnSite || hasLeftToday ? latest : undefined;
  return {
    status: isOnSite ? 'onSite' : isInReview ? 'inReview' : restingStatus,
    shift,
    health: getHealth(shift, attendance, today),
    hasScanInReview:
      isInReview ||
      scans.some(scan => scan.status === 'open' && getSiteDate(scan.correctedAt) === today),
    checkInOffer: isToday ? repeatOffer : 'first',
    canCheckOut: isOnSite || isInReview || isMissed,
    missedCheckOutDate: isMissed ? latest.date : undefined,
  };
}

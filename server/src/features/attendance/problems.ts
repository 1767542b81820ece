import { defineProblem } from '../../http/problem.js';

export const invalidSiteCode = defineProblem(400, 'invalid_site_code', 'Invalid site code');
export const alreadyCheckedIn = defineProblem(409, 'already_checked_in', 'Already checked in');
export const alreadyCheckedOut = defineProblem(409, 'already_checked_out', 'Already checked out');
export const notCheckedIn = defineProblem(409, 'not_checked_in', 'Not checked in');
export const healthConsentRequired = defineProblem(
  409,
  'health_consent_required',
  'The worker has not consented to the storage of health answers',
);
export const scanAlreadyReviewed = defineProblem(
  409,
  'scan_already_reviewed',
  'The refused scan is already closed',
);
export const followUpExists = defineProblem(
  409,
  'follow_up_exists',
  'The health flag already has a follow-up',
);
export const attendanceTimeInFuture = defineProblem(
  400,
  'attendance_time_in_future',
  'checkInAt or checkOutAt is in the future',
);
export const checkOutBeforeCheckIn = defineProblem(
  400,
  'check_out_before_check_in',
  'checkOutAt is before checkInAt',
);
export const checkInOnOtherDate = defineProblem(
  400,
  'check_in_on_other_date',
  "checkInAt is not on the record's date",
);

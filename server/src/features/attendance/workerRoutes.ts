import { defineWriteRoute } from '../../http/writeRoute.js';
import { reportHealth } from './healthFlags.js';
import * as problems from './problems.js';
import { attendanceType, healthFlagType } from './recordTypes.js';
import { checkIn, checkOut } from './scans.js';
import { checkInInputSchema, checkOutInputSchema, healthReportInputSchema } from './schemas.js';

export const workerRoutes = [
  defineWriteRoute({
    name: 'checkIn',
    summary: 'Checks the caller in. A refused scan is kept for review',
    method: 'post',
    path: '/attendance/check-in',
    access: 'worker',
    body: checkInInputSchema,
    status: 201,
    response: attendanceType.schema,
    problems: [problems.invalidSiteCode, problems.alreadyCheckedIn, problems.healthConsentRequired],
    usesGroupCommit: true,
    handle: (write, { body }) => checkIn(write, body),
  }),
  defineWriteRoute({
    name: 'checkOut',
    summary: 'Checks the caller out. A refused scan is kept for review',
    method: 'post',
    path: '/attendance/check-out',
    access: 'worker',
    body: checkOutInputSchema,
    status: 200,
    response: attendanceType.schema,
    problems: [
      problems.invalidSiteCode,
      problems.notCheckedIn,
      problems.alreadyCheckedOut,
      problems.healthConsentRequired,
    ],
    usesGroupCommit: true,
    handle: (write, { body }) => checkOut(write, body),
  }),
  defineWriteRoute({
    name: 'reportHealth',
    summary: "Reports the caller's illness or injury, with no QR code",
    method: 'post',
    path: '/health-flags',
    access: 'worker',
    body: healthReportInputSchema,
    status: 201,
    response: healthFlagType.schema,
    problems: [problems.healthConsentRequired],
    handle: (write, { body }) => reportHealth(write, body),
  }),
];

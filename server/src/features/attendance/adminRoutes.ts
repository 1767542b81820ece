import { idParamsSchema } from '../../http/schemas.js';
import { defineWriteRoute } from '../../http/writeRoute.js';
import { unknownMember } from '../members/index.js';
import { recordFollowUp } from './healthFlags.js';
import { checkInManually, checkOutManually, correctAttendance } from './manualEntries.js';
import * as problems from './problems.js';
import { attendanceType, healthFlagType, refusedScanType } from './recordTypes.js';
import { acceptScan, rejectScan } from './reviews.js';
import {
  correctionInputSchema,
  followUpInputSchema,
  manualCheckInInputSchema,
  manualCheckOutInputSchema,
} from './schemas.js';
import { attendance, healthFlags, refusedScans } from './tables.js';

const entryProblems = [problems.healthConsentRequired, problems.attendanceTimeInFuture];

export const adminRoutes = [
  defineWriteRoute({
    name: 'checkInManually',
    summary: 'Checks a worker in on their behalf',
    method: 'post',
    path: '/attendance',
    access: 'admin',
    body: manualCheckInInputSchema,
    status: 201,
    response: attendanceType.schema,
    problems: [...entryProblems, problems.alreadyCheckedIn, unknownMember],
    handle: (write, { body }) => checkInManually(write, body),
  }),
  defineWriteRoute({
    name: 'checkOutManually',
    summary: 'Checks a worker out on their behalf',
    method: 'post',
    path: '/attendance/{id}/check-out',
    access: 'admin',
    siteOf: attendance,
    params: idParamsSchema,
    body: manualCheckOutInputSchema,
    status: 200,
    response: attendanceType.schema,
    problems: [...entryProblems, problems.alreadyCheckedOut, problems.checkOutBeforeCheckIn],
    handle: (write, { params, body }) => checkOutManually(write, params.id, body),
  }),
  defineWriteRoute({
    name: 'correctAttendance',
    summary: "Replaces a record's times and answers; the earlier values stay in its history",
    method: 'put',
    path: '/attendance/{id}',
    access: 'admin',
    siteOf: attendance,
    params: idParamsSchema,
    body: correctionInputSchema,
    status: 200,
    response: attendanceType.schema,
    problems: [...entryProblems, problems.checkInOnOtherDate, problems.checkOutBeforeCheckIn],
    handle: (write, { params, body }) => correctAttendance(write, params.id, body),
  }),
  defineWriteRoute({
    name: 'acceptRefusedScan',
    summary: "Applies a refused scan to the worker's record",
    method: 'post',
    path: '/refused-scans/{id}/accept',
    access: 'admin',
    siteOf: refusedScans,
    params: idParamsSchema,
    status: 200,
    response: refusedScanType.schema,
    problems: [problems.scanAlreadyReviewed, problems.notCheckedIn],
    handle: (write, { params }) => acceptScan(write, params.id),
  }),
  defineWriteRoute({
    name: 'rejectRefusedScan',
    summary: 'Closes a refused scan without changing attendance',
    method: 'post',
    path: '/refused-scans/{id}/reject',
    access: 'admin',
    siteOf: refusedScans,
    params: idParamsSchema,
    status: 200,
    response: refusedScanType.schema,
    problems: [problems.scanAlreadyReviewed],
    handle: (write, { params }) => rejectScan(write, params.id),
  }),
  defineWriteRoute({
    name: 'recordHealthFollowUp',
    summary: 'Records what was done about an illness or injury',
    method: 'post',
    path: '/health-flags/{id}/follow-up',
    access: 'admin',
    siteOf: healthFlags,
    params: idParamsSchema,
    body: followUpInputSchema,
    status: 200,
    response: healthFlagType.schema,
    problems: [problems.followUpExists],
    handle: (write, { params, body }) => recordFollowUp(write, params.id, body.note),
  }),
];

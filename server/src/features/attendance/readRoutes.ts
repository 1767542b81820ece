import { defineDateListRoute } from '../../http/dateListRoute.js';
import { defineRoute } from '../../http/route.js';
import { siteQuerySchema } from '../../http/schemas.js';
import { listQrPayloads } from './qrPayloads.js';
import { attendanceType, healthFlagType, refusedScanType } from './recordTypes.js';
import { qrPayloadListSchema } from './schemas.js';
import { attendance, healthFlags, refusedScans } from './tables.js';

export const readRoutes = [
  defineRoute({
    name: 'listQrPayloads',
    summary: "Lists the site's QR payloads for the next 24 hours, current window first",
    method: 'get',
    path: '/qr-payloads',
    access: 'admin',
    query: siteQuerySchema,
    status: 200,
    response: qrPayloadListSchema,
    handle: ({ dependencies, caller }) =>
      listQrPayloads(dependencies.database, caller.siteId, dependencies.clock.now()),
  }),
  defineDateListRoute({
    name: 'listAttendance',
    summary: "Lists a date's attendance records; a worker gets only their own",
    path: '/attendance',
    access: 'member',
    type: attendanceType,
    dateColumn: attendance.date,
  }),
  defineDateListRoute({
    name: 'listRefusedScans',
    summary: "Lists a date's refused scans; a worker gets only their own",
    path: '/refused-scans',
    access: 'member',
    type: refusedScanType,
    dateColumn: refusedScans.date,
  }),
  defineDateListRoute({
    name: 'listHealthFlags',
    summary: "Lists a date's illnesses and injuries; a worker gets only their own",
    path: '/health-flags',
    access: 'member',
    type: healthFlagType,
    dateColumn: healthFlags.date,
  }),
];

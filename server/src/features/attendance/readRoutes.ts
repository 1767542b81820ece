import { eq } from 'drizzle-orm';
import { defineRoute } from '../../http/route.js';
import { createListSchema, siteDateQuerySchema, siteQuerySchema } from '../../http/schemas.js';
import { listRecords } from '../../records/recordQueries.js';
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
  defineRoute({
    name: 'listAttendance',
    summary: "Lists a date's attendance records; a worker gets only their own",
    method: 'get',
    path: '/attendance',
    access: 'member',
    query: siteDateQuerySchema,
    status: 200,
    response: createListSchema(attendanceType.schema),
    handle: ({ dependencies, caller, query }) =>
      listRecords(dependencies.database, attendanceType, caller, eq(attendance.date, query.date)),
  }),
  defineRoute({
    name: 'listRefusedScans',
    summary: "Lists a date's refused scans; a worker gets only their own",
    method: 'get',
    path: '/refused-scans',
    access: 'member',
    query: siteDateQuerySchema,
    status: 200,
    response: createListSchema(refusedScanType.schema),
    handle: ({ dependencies: { database }, caller, query }) =>
      listRecords(database, refusedScanType, caller, eq(refusedScans.date, query.date)),
  }),
  defineRoute({
    name: 'listHealthFlags',
    summary: "Lists a date's illnesses and injuries; a worker gets only their own",
    method: 'get',
    path: '/health-flags',
    access: 'member',
    query: siteDateQuerySchema,
    status: 200,
    response: createListSchema(healthFlagType.schema),
    handle: ({ dependencies, caller, query }) =>
      listRecords(dependencies.database, healthFlagType, caller, eq(healthFlags.date, query.date)),
  }),
];

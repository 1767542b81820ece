import type { Feature } from './feature.js';
import { accountFeature } from './features/account/index.js';
import { alertsFeature } from './features/alerts/index.js';
import { attendanceFeature } from './features/attendance/index.js';
import { authFeature } from './features/auth/index.js';
import { credentialsFeature } from './features/credentials/index.js';
import { dailyWorksFeature } from './features/dailyWorks/index.js';
import { escalationFeature } from './features/escalation/index.js';
import { exportsFeature } from './features/exports/index.js';
import { filesFeature } from './features/files/index.js';
import { findingsFeature } from './features/findings/index.js';
import { healthFeature } from './features/health/index.js';
import { invitesFeature } from './features/invites/index.js';
import { listsFeature } from './features/lists/index.js';
import { machineryFeature } from './features/machinery/index.js';
import { maintenanceFeature } from './features/maintenance/index.js';
import { membersFeature } from './features/members/index.js';
import { reportsFeature } from './features/reports/index.js';
import { rollCallFeature } from './features/rollCall/index.js';
import { signedDocumentsFeature } from './features/signedDocuments/index.js';
import { stopWorkFeature } from './features/stopWork/index.js';
import { webDocumentsFeature } from './features/webDocuments/index.js';

export const features: Feature[] = [
  healthFeature,
  authFeature,
  invitesFeature,
  listsFeature,
  filesFeature,
  accountFeature,
  alertsFeature,
  escalationFeature,
  attendanceFeature,
  rollCallFeature,
  stopWorkFeature,
  credentialsFeature,
  membersFeature,
  webDocumentsFeature,
  dailyWorksFeature,
  machineryFeature,
  signedDocumentsFeature,
  findingsFeature,
  reportsFeature,
  exportsFeature,
  maintenanceFeature,
];

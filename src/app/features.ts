import { alertsFeature } from '../features/alerts';
import { attendanceFeature } from '../features/attendance';
import { attentionFeature } from '../features/attention';
import { authFeature } from '../features/auth';
import { credentialsFeature } from '../features/credentials';
import { dailyWorksFeature } from '../features/dailyWorks';
import { exportsFeature } from '../features/exports';
import { findingsFeature } from '../features/findings';
import { homeFeature } from '../features/home';
import { invitesFeature } from '../features/invites';
import { listsFeature } from '../features/lists';
import { machineryFeature } from '../features/machinery';
import { membersFeature } from '../features/members';
import { profileFeature } from '../features/profile';
import { queueFeature } from '../features/queue';
import { reportsFeature } from '../features/reports';
import { rollCallFeature } from '../features/rollCall';
import { settingsFeature } from '../features/settings';
import { signaturesFeature } from '../features/signatures';
import { signedDocumentsFeature } from '../features/signedDocuments';
import { stopWorkFeature } from '../features/stopWork';
import { webDocumentsFeature } from '../features/webDocuments';
import type { Feature } from '../shared/feature/feature';

/** The components of a slot render in this order. */
export const features: Feature[] = [
  authFeature,
  invitesFeature,
  listsFeature,
  profileFeature,
  settingsFeature,
  alertsFeature,
  queueFeature,
  homeFeature,
  attendanceFeature,
  rollCallFeature,
  stopWorkFeature,
  credentialsFeature,
  attentionFeature,
  membersFeature,
  signaturesFeature,
  webDocumentsFeature,
  dailyWorksFeature,
  machineryFeature,
  signedDocumentsFeature,
  findingsFeature,
  reportsFeature,
  exportsFeature,
];

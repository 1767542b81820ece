import { alertsTranslations } from '../features/alerts/i18n';
import { attendanceTranslations } from '../features/attendance/i18n';
import { attentionTranslations } from '../features/attention/i18n';
import { authTranslations } from '../features/auth/i18n';
import { callsTranslations } from '../features/calls/i18n';
import { credentialsTranslations } from '../features/credentials/i18n';
import { dailyWorksTranslations } from '../features/dailyWorks/i18n';
import { exportsTranslations } from '../features/exports/i18n';
import { filesTranslations } from '../features/files/i18n';
import { findingsTranslations } from '../features/findings/i18n';
import { homeTranslations } from '../features/home/i18n';
import { invitesTranslations } from '../features/invites/i18n';
import { listsTranslations } from '../features/lists/i18n';
import { machineryTranslations } from '../features/machinery/i18n';
import { membersTranslations } from '../features/members/i18n';
import { profileTranslations } from '../features/profile/i18n';
import { queueTranslations } from '../features/queue/i18n';
import { reportsTranslations } from '../features/reports/i18n';
import { rollCallTranslations } from '../features/rollCall/i18n';
import { settingsTranslations } from '../features/settings/i18n';
import { signaturesTranslations } from '../features/signatures/i18n';
import { signedDocumentsTranslations } from '../features/signedDocuments/i18n';
import { stopWorkTranslations } from '../features/stopWork/i18n';
import { webDocumentsTranslations } from '../features/webDocuments/i18n';
import { commonTranslations } from '../shared/i18n/locales';

/** One i18next namespace per feature. */
export const namespaces = {
  common: commonTranslations,
  alerts: alertsTranslations,
  attendance: attendanceTranslations,
  attention: attentionTranslations,
  auth: authTranslations,
  calls: callsTranslations,
  credentials: credentialsTranslations,
  dailyWorks: dailyWorksTranslations,
  exports: exportsTranslations,
  files: filesTranslations,
  findings: findingsTranslations,
  home: homeTranslations,
  invites: invitesTranslations,
  lists: listsTranslations,
  machinery: machineryTranslations,
  members: membersTranslations,
  profile: profileTranslations,
  queue: queueTranslations,
  reports: reportsTranslations,
  rollCall: rollCallTranslations,
  settings: settingsTranslations,
  signatures: signaturesTranslations,
  signedDocuments: signedDocumentsTranslations,
  stopWork: stopWorkTranslations,
  webDocuments: webDocumentsTranslations,
};

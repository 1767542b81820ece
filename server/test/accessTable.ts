export const CALLER_NAMES = ['anonymous', 'foreignAdmin', 'otherWorker', 'worker', 'removedMember'];

/**
 * The status that each route's example gets from each of `CALLER_NAMES`, in that order. `worker`
 * owns the example's personal records, `foreignAdmin` administers another site, and
 * `removedMember` is the member who could send the example until their removal.
 *
 * Write a row from the product's rules, never from the route's declaration.
 */
export const ACCESS_TABLE = {
  // Public. A download link is its own credential, and ends with its member's access.
  getHealth: [200, 200, 200, 200, 200],
  sendCode: [204, 204, 204, 204, 204],
  verifyCode: [200, 200, 200, 200, 200],
  followDownloadLink: [200, 200, 200, 200, 410],

  // The caller's own account. `foreignAdmin` is the last administrator of their site.
  signOut: [401, 204, 204, 204, 204],
  signOutOtherSessions: [401, 204, 204, 204, 204],
  getAccount: [401, 200, 200, 200, 200],
  updateAccount: [401, 200, 200, 200, 200],
  deleteAccount: [401, 409, 204, 204, 204],
  joinSite: [401, 201, 201, 201, 409],

  // Any member, on their own data or on what the whole site shares.
  getSyncPage: [401, 403, 200, 200, 403],
  markAlertsRead: [401, 403, 204, 204, 403],
  saveProfile: [401, 403, 200, 200, 403],
  saveHealthConsent: [401, 403, 200, 200, 403],
  leaveSite: [401, 403, 204, 204, 403],
  uploadFile: [401, 403, 201, 201, 403],
  deleteCertificate: [401, 403, 200, 200, 403],
  deleteLicense: [401, 403, 200, 200, 403],
  checkIn: [401, 403, 201, 201, 403],
  reportHealth: [401, 403, 201, 201, 403],
  createStopWorkRequest: [401, 403, 201, 201, 403],
  listWebDocuments: [401, 403, 200, 200, 403],
  getWebDocument: [401, 403, 200, 200, 403],
  listDailyWorks: [401, 403, 200, 200, 403],

  // Lists that are filtered to the caller's own records; privacy.test.ts checks their content.
  listAttendance: [401, 403, 200, 200, 403],
  listHealthFlags: [401, 403, 200, 200, 403],
  listRefusedScans: [401, 403, 200, 200, 403],
  listStopWorkRequests: [401, 403, 200, 200, 403],
  listMachineInspections: [401, 403, 200, 200, 403],
  listSignedDocuments: [401, 403, 200, 200, 403],
  listSignatureRequests: [401, 403, 200, 200, 403],
  listOwnSignatureRequests: [401, 403, 200, 200, 403],
  listDocumentSignatureRequests: [401, 404, 200, 200, 404],
  listDocumentNotes: [401, 404, 200, 200, 404],

  // A record or file of `worker`. `otherWorker` has no check-in to close.
  checkOut: [401, 403, 409, 200, 403],
  downloadFile: [401, 404, 404, 200, 404],
  getFileType: [401, 404, 404, 200, 404],
  createFileLink: [401, 404, 404, 201, 404],
  saveCertificate: [401, 403, 400, 200, 403],
  saveLicense: [401, 403, 400, 200, 403],
  markRollCallMember: [401, 403, 403, 200, 403],
  getStopWorkRequest: [401, 404, 404, 200, 404],
  getMachineInspection: [401, 404, 404, 200, 404],
  getSignedDocument: [401, 404, 404, 200, 404],
  signDocument: [401, 404, 403, 201, 404],

  // Administrators, by site id.
  addMember: [401, 403, 403, 403, 403],
  createInvite: [401, 403, 403, 403, 403],
  listQrPayloads: [401, 403, 403, 403, 403],
  checkInManually: [401, 403, 403, 403, 403],
  startRollCall: [401, 403, 403, 403, 403],
  endRollCall: [401, 403, 403, 403, 403],
  createDailyWork: [401, 403, 403, 403, 403],
  repeatDailyWorks: [401, 403, 403, 403, 403],
  submitMachineInspection: [401, 403, 403, 403, 403],
  createSignedDocument: [401, 403, 403, 403, 403],
  listFindings: [401, 403, 403, 403, 403],
  createFinding: [401, 403, 403, 403, 403],
  createExport: [401, 403, 403, 403, 403],

  // Administrators, by record id. An outsider does not learn that the record exists.
  saveMemberProfile: [401, 404, 403, 403, 404],
  saveMemberHealthConsent: [401, 404, 403, 403, 404],
  linkMemberPhone: [401, 404, 403, 403, 404],
  changeMemberRole: [401, 404, 403, 403, 404],
  removeMember: [401, 404, 403, 403, 404],
  reinstateMember: [401, 404, 403, 403, 404],
  signOutMember: [401, 404, 403, 403, 404],
  revokeInvite: [401, 404, 403, 403, 404],
  updateSiteList: [401, 404, 403, 403, 404],
  checkOutManually: [401, 404, 403, 403, 404],
  correctAttendance: [401, 404, 403, 403, 404],
  acceptRefusedScan: [401, 404, 403, 403, 404],
  rejectRefusedScan: [401, 404, 403, 403, 404],
  recordHealthFollowUp: [401, 404, 403, 403, 404],
  listRollCallEntries: [401, 404, 403, 403, 404],
  acknowledgeStopWorkRequest: [401, 404, 403, 403, 404],
  respondToStopWorkRequest: [401, 404, 403, 403, 404],
  resolveStopWorkRequest: [401, 404, 403, 403, 404],
  updateDailyWork: [401, 404, 403, 403, 404],
  deleteDailyWork: [401, 404, 403, 403, 404],
  updateSignedDocument: [401, 404, 403, 403, 404],
  deleteSignedDocument: [401, 404, 403, 403, 404],
  appendDocumentNote: [401, 404, 403, 403, 404],
  refreshSignedDocumentCopy: [401, 404, 403, 403, 404],
  requestSignatures: [401, 404, 403, 403, 404],
  changeAttendees: [401, 404, 403, 403, 404],
  lockSignedDocument: [401, 404, 403, 403, 404],
  remindAttendees: [401, 404, 403, 403, 404],
  createSignedDocumentPdfLink: [401, 404, 403, 403, 404],
  resolveFinding: [401, 404, 403, 403, 404],
  deleteFinding: [401, 404, 403, 403, 404],
  deleteExport: [401, 404, 403, 403, 404],
  createExportLink: [401, 404, 403, 403, 404],

  // The companion web system. A session token is not an integration key.
  saveWebDocument: [401, 401, 401, 401, 401],
  deleteWebDocument: [401, 401, 401, 401, 401],
};

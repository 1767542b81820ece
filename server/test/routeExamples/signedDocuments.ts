import { randomUUID } from 'node:crypto';
import { getSiteDate } from '../../src/utils/siteTime.js';
import { uploadPhotos } from '../files.js';
import { buildSignature } from '../signedDocuments.js';
import { buildRiskAssessment, publishDocument } from '../webDocuments.js';
import { buildDateQuery, runExample } from './requests.js';
import { workExamples } from './works.js';

const createDraft = site => runExample(signedDocumentExamples, 'createSignedDocument', site);

/** Returns a TBM log in signing, whose only attendee is `site.worker`. */
const createSigningLog = site => runExample(signedDocumentExamples, 'requestSignatures', site);

function defineLogExample(caller) {
  return async site => ({ caller, params: { id: (await createSigningLog(site)).id } });
}

async function buildListRequest(site) {
  await createSigningLog(site);
  return { caller: 'admin', query: buildDateQuery(site) };
}

export const signedDocumentExamples = {
  async createSignedDocument(site) {
    const work = await runExample(workExamples, 'createDailyWork', site);
    const assessment = buildRiskAssessment({ date: work.date, linkedWorkPlanId: work.workPlanId });
    await publishDocument(site.integration, assessment);
    const body = { id: randomUUID(), siteId: site.siteId, kind: 'tbm', sourceId: work.id };
    return { caller: 'admin', body };
  },

  async updateSignedDocument(site) {
    const { id, version, title, copy } = await createDraft(site);
    const riskRowId = copy.riskRows[0].id;
    const body = {
      version,
      title,
      description: 'Morning meeting',
      location: 'Tower 102, 5F',
      startsAt: site.now.toISOString(),
      endsAt: null,
      leaderId: site.admin.userId,
      leaderOrganization: 'Hanul Construction',
      leaderPosition: 'Foreman',
      keyRiskRowId: riskRowId,
      controlChecks: [{ riskRowId, isApplied: true, action: 'Checked' }],
      inspectionResult: 'No defects',
      notes: 'Strong wind is forecast',
      photoIds: await uploadPhotos(site.admin, 1),
      attendeeIds: [site.worker.userId],
    };
    return { caller: 'admin', params: { id }, body };
  },

  async deleteSignedDocument(site) {
    return { caller: 'admin', params: { id: (await createDraft(site)).id } };
  },

  async refreshSignedDocumentCopy(site) {
    const { id, version } = await createDraft(site);
    return { caller: 'admin', params: { id }, body: { version } };
  },

  async requestSignatures(site) {
    const { id, version } = await runExample(signedDocumentExamples, 'updateSignedDocument', site);
    return { caller: 'admin', params: { id }, body: { version } };
  },

  listSignedDocuments: buildListRequest,
  listSignatureRequests: buildListRequest,
  getSignedDocument: defineLogExample('worker'),
  listDocumentSignatureRequests: defineLogExample('admin'),
  listDocumentNotes: defineLogExample('worker'),
  lockSignedDocument: defineLogExample('admin'),
  remindAttendees: defineLogExample('admin'),

  async listOwnSignatureRequests(site) {
    await createSigningLog(site);
    const month = getSiteDate(site.now).slice(0, 'YYYY-MM'.length);
    return { caller: 'worker', query: { siteId: site.siteId, month } };
  },

  appendDocumentNote: async site => ({
    caller: 'admin',
    params: { id: (await createSigningLog(site)).id },
    body: { id: randomUUID(), kind: 'note', text: 'Wind picked up at noon' },
  }),

  changeAttendees: async site => ({
    caller: 'admin',
    params: { id: (await createSigningLog(site)).id },
    body: { addedUserIds: [site.otherWorker.userId], removedUserIds: [site.worker.userId] },
  }),

  async signDocument(site) {
    const log = await createSigningLog(site);
    const body = await buildSignature(site.worker, log, { occurredAt: site.now.toISOString() });
    return { caller: 'worker', params: { id: log.id }, body };
  },

  async createSignedDocumentPdfLink(site) {
    const { docId } = await runExample(signedDocumentExamples, 'signDocument', site);
    return { caller: 'admin', params: { id: docId } };
  },
};

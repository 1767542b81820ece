import { randomUUID } from 'node:crypto';
import { uploadPhoto } from './files.js';
import { TEST_START_TIME } from './fakes.js';
import {
  buildRiskAssessment,
  buildWorkPlan,
  publishDocument,
  registerWork,
} from './webDocuments.js';

export const MEETING_FIELDS = {
  title: 'Winter safety',
  description: 'Cold stress and icy walkways',
  location: 'Training room',
  startsAt: '2100-01-11T13:00:00+09:00',
  endsAt: '2100-01-11T14:00:00+09:00',
};

/** Returns the supertest request of `POST /signed-documents`. */
export function postDraft(admin, kind, sourceId?, id = randomUUID()) {
  return admin.post('/signed-documents', { id, siteId: admin.siteId, kind, sourceId });
}

/** Publishes a plan with an assessment, registers a work, and creates its TBM draft. */
export async function createTbmDraft({ admin, integration }, assessmentFields = {}) {
  const plan = await publishDocument(integration, buildWorkPlan());
  const assessment = await publishDocument(
    integration,
    buildRiskAssessment({ linkedWorkPlanId: plan.id, ...assessmentFields }),
  );
  const work = await registerWork(admin, plan.id);
  const { body: draft } = await postDraft(admin, 'tbm', work.id).expect(201);
  return { plan, assessment, work, draft };
}

export function putDraft(admin, draft, fields = {}) {
  return admin.put(`/signed-documents/${draft.id}`, {
    ...draft,
    attendeeIds: draft.draftAttendeeIds,
    ...fields,
  });
}

export function postSigningRequest(admin, { id, version }) {
  return admin.post(`/signed-documents/${id}/request-signatures`, { version });
}

/** Saves `attendees` and `fields` to `draft`, requests signatures, and returns the document. */
export async function startSigning(admin, draft, attendees, fields = {}) {
  const attendeeIds = attendees.map(attendee => attendee.userId);
  const { body: saved } = await putDraft(admin, draft, { attendeeIds, ...fields }).expect(200);
  return (await postSigningRequest(admin, saved).expect(200)).body;
}

/** Creates a site whose TBM log is in signing, with both workers as attendees. */
export async function createSigningLog(server) {
  const site = await server.createSite();
  const sources = await createTbmDraft(site);
  const log = await startSigning(site.admin, sources.draft, [site.worker, site.otherWorker]);
  return { ...site, ...sources, log };
}

export async function buildSignature(member, document, fields = {}) {
  return {
    signerId: member.userId,
    signerRole: 'attendee',
    fileId: await uploadPhoto(member),
    occurredAt: TEST_START_TIME.toISOString(),
    contentSha256: document.contentSha256,
    ...fields,
  };
}

/** Uploads an image, signs `document` on the phone of `member`, and returns the response. */
export async function postSignature(member, document, fields = {}) {
  return member.post(
    `/signed-documents/${document.id}/signatures`,
    await buildSignature(member, document, fields),
  );
}

export async function readDocument(member, { id }) {
  return (await member.get(`/signed-documents/${id}`).expect(200)).body;
}

export async function readRequests(member, { id }, signerRole = 'attendee') {
  const { body } = await member.get(`/signed-documents/${id}/signature-requests`).expect(200);
  return body.items.filter(request => request.signerRole === signerRole);
}

export function postAttendeeChange(admin, { id }, { added = [], removed = [] }) {
  return admin.post(`/signed-documents/${id}/attendees`, {
    addedUserIds: added.map(member => member.userId),
    removedUserIds: removed.map(member => member.userId),
  });
}

export function postLock(admin, { id }) {
  return admin.post(`/signed-documents/${id}/lock`);
}

export function postNote(admin, { id }, fields = {}) {
  return admin.post(`/signed-documents/${id}/notes`, {
    id: randomUUID(),
    kind: 'note',
    text: 'Wind picked up at noon',
    ...fields,
  });
}

import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { readFeed } from '../../../test/client.js';
import { uploadPhoto } from '../../../test/files.js';
import {
  createTbmDraft,
  MEETING_FIELDS,
  postDraft,
  postSigningRequest,
  putDraft,
  readDocument,
  startSigning,
} from '../../../test/signedDocuments.js';
import { useTestServer } from '../../../test/testServer.js';
import { buildRiskAssessment, publishDocument, TEST_DATE } from '../../../test/webDocuments.js';

const server = useTestServer();

it("copies the plan's training content and the work's fields into a TBM draft", async () => {
  const { draft } = await createTbmDraft(await server.createSite());

  expect(draft).toMatchObject({
    status: 'draft',
    date: TEST_DATE,
    title: '철근',
    location: '102동 5층',
    leaderName: 'Lee Sujin',
    draftAttendeeIds: [],
    controlChecks: [],
    copy: { trainingContent: 'Clip on at the slab edge' },
  });
});

it('copies the rows of every linked assessment under distinct ids', async () => {
  const site = await server.createSite();
  const { plan, work } = await createTbmDraft(site);
  await publishDocument(site.integration, buildRiskAssessment({ linkedWorkPlanId: plan.id }));

  const { body } = await postDraft(site.admin, 'tbm', work.id).expect(201);

  expect(new Set(body.copy.riskRows.map(row => row.id)).size).toBe(2);
});

it('creates a log without training content when the plan was deleted', async () => {
  const site = await server.createSite();
  const { plan, work } = await createTbmDraft(site);
  await site.integration.delete(`/integration/web-documents/${plan.id}`).expect(204);

  const { body } = await postDraft(site.admin, 'tbm', work.id).expect(201);

  expect(body.copy.trainingContent).toBe('');
});

it('copies a risk assessment with its sections', async () => {
  const { admin, integration } = await server.createSite();
  const sections = [{ heading: 'Scope', body: 'Fifth floor' }];
  const assessment = await publishDocument(integration, buildRiskAssessment({ sections }));

  const { body } = await postDraft(admin, 'riskAssessment', assessment.id).expect(201);

  expect(body).toMatchObject({
    title: 'Rebar assessment',
    copy: { sections, riskRows: [{ level: 5 }] },
  });
});

it("refuses another site's work as a source", async () => {
  const { work } = await createTbmDraft(await server.createSite());
  const { admin } = await server.createSite();

  const { body } = await postDraft(admin, 'tbm', work.id).expect(409);

  expect(body.code).toBe('source_unavailable');
});

it('returns the same draft when its creation is repeated', async () => {
  const site = await server.createSite();
  const { work, draft } = await createTbmDraft(site);

  const { body } = await postDraft(site.admin, 'tbm', work.id, draft.id).expect(201);

  expect(body).toEqual(draft);
});

it('refuses the id of a draft that has another source', async () => {
  const site = await server.createSite();
  const { draft } = await createTbmDraft(site);
  const { work: otherWork } = await createTbmDraft(site);

  const { body } = await postDraft(site.admin, 'tbm', otherWork.id, draft.id).expect(409);

  expect(body.code).toBe('duplicate_id');
});

it("refuses the id of another site's document", async () => {
  const { draft } = await createTbmDraft(await server.createSite());
  const { admin } = await server.createSite();

  const { body } = await postDraft(admin, 'education', undefined, draft.id).expect(409);

  expect(body.code).toBe('duplicate_id');
});

it('refuses an edit that is based on an older version', async () => {
  const site = await server.createSite();
  const { draft } = await createTbmDraft(site);
  await putDraft(site.admin, draft, { notes: 'First' }).expect(200);

  const { body } = await putDraft(site.admin, draft, { notes: 'Second' }).expect(409);

  expect(body.code).toBe('stale_version');
});

const CHECK = { riskRowId: '1:r1', isApplied: true, action: '' };

it.each([
  ['an unknown key hazard', { keyRiskRowId: 'unknown' }],
  ['two checks of one hazard', { controlChecks: [CHECK, CHECK] }],
  ['an end before the start', { endsAt: '2100-01-11T06:00:00+09:00' }],
  ['an end with no start', { startsAt: null, endsAt: '2100-01-11T08:00:00+09:00' }],
  ['an attendee who is not a member', { attendeeIds: [randomUUID()] }],
  ['a leader who is not a member', { leaderId: randomUUID() }],
  ['NUL in the notes', { notes: 'a\0b' }],
])('refuses %s', async (_title, fields) => {
  const site = await server.createSite();
  const { draft } = await createTbmDraft(site);

  await putDraft(site.admin, draft, fields).expect(400);
});

it("refuses another member's photo", async () => {
  const { admin, worker } = await server.createSite();
  const { body: draft } = await postDraft(admin, 'education');

  const { body } = await putDraft(admin, draft, { photoIds: [await uploadPhoto(worker)] });

  expect(body.code).toBe('file_not_found');
});

it('dates a meeting record by its start in the site zone', async () => {
  const { admin } = await server.createSite();
  const { body: draft } = await postDraft(admin, 'council');

  const { body } = await putDraft(admin, draft, { startsAt: '2100-01-08T23:00:00Z' }).expect(200);

  expect(body.date).toBe('2100-01-09');
});

it.each(Object.keys(MEETING_FIELDS).filter(field => field !== 'startsAt'))(
  'refuses to request signatures on a meeting record without %s',
  async field => {
    const { admin, worker } = await server.createSite();
    const { body: draft } = await postDraft(admin, 'education');
    const { body: saved } = await putDraft(admin, draft, {
      ...MEETING_FIELDS,
      [field]: draft[field],
      attendeeIds: [worker.userId],
    });

    const { body } = await postSigningRequest(admin, saved).expect(400);

    expect(body.fields).toMatchObject([{ path: field }]);
  },
);

it("updates a draft's copy on request", async () => {
  const site = await server.createSite();
  const { plan, draft } = await createTbmDraft(site);
  await publishDocument(site.integration, { ...plan, trainingContent: 'Revised' });

  await site.admin.post(`/signed-documents/${draft.id}/refresh-copy`, draft).expect(200);

  expect((await readDocument(site.admin, draft)).copy.trainingContent).toBe('Revised');
});

it("removes a deleted draft from the administrator's cache", async () => {
  const site = await server.createSite();
  const { draft } = await createTbmDraft(site);
  const { cursor } = await readFeed(site.admin);

  await site.admin.delete(`/signed-documents/${draft.id}`).expect(204);

  expect((await readFeed(site.admin, cursor)).deletions).toMatchObject([{ id: draft.id }]);
});

it("refuses to delete another administrator's draft", async () => {
  const site = await server.createSite();
  const { draft } = await createTbmDraft(site);
  const otherAdmin = await server.addMember(site.siteId, { role: 'admin' });

  await otherAdmin.delete(`/signed-documents/${draft.id}`).expect(403);
});

it('refuses to request signatures on a draft whose work was deleted', async () => {
  const site = await server.createSite();
  const { work, draft } = await createTbmDraft(site);
  const { body: saved } = await putDraft(site.admin, draft, { attendeeIds: [site.worker.userId] });
  await site.admin.delete(`/daily-works/${work.id}`).expect(204);

  const { body } = await postSigningRequest(site.admin, saved).expect(409);

  expect(body.code).toBe('source_unavailable');
});

it('refuses to delete a work whose log is in signing', async () => {
  const site = await server.createSite();
  const { work, draft } = await createTbmDraft(site);
  await startSigning(site.admin, draft, [site.worker]);

  await site.admin.delete(`/daily-works/${work.id}`).expect(409);
});

it('refuses a TBM draft whose risk assessments exceed 1.5 MB together', async () => {
  const site = await server.createSite();
  const text = '가'.repeat(500);
  const riskRows = Array.from({ length: 280 }, (_, index) => ({
    id: `r${index}`,
    hazard: text,
    level: 3,
    control: text,
  }));
  const { plan, work } = await createTbmDraft(site, { riskRows });
  await publishDocument(
    site.integration,
    buildRiskAssessment({ linkedWorkPlanId: plan.id, riskRows }),
  );

  const { body } = await postDraft(site.admin, 'tbm', work.id).expect(409);

  expect(body.code).toBe('source_too_large');
});

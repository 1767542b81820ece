import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { readFeed, readRecords } from '../../../test/client.js';
import { createSigningLog, createTbmDraft } from '../../../test/signedDocuments.js';
import { useTestServer } from '../../../test/testServer.js';
import {
  buildDailyWork,
  buildWorkPlan,
  publishDocument,
  registerWork,
  TEST_DATE,
} from '../../../test/webDocuments.js';
import { addDays } from '../../utils/siteTime.js';

const server = useTestServer();

async function createSiteWithPlan(planFields = {}) {
  const site = await server.createSite();
  const dates = { date: addDays(TEST_DATE, -10), validUntil: TEST_DATE };
  const plan = await publishDocument(site.integration, buildWorkPlan({ ...dates, ...planFields }));
  return { ...site, plan };
}

describe('registration', () => {
  it("shows a work to a worker with its plan's title", async () => {
    const { admin, worker, plan } = await createSiteWithPlan();

    const { id } = await registerWork(admin, plan.id);

    expect(await readRecords(worker, 'dailyWork')).toMatchObject([
      { id, workPlanTitle: plan.title },
    ]);
  });

  it('lists the works of one date', async () => {
    const { siteId, admin, plan } = await createSiteWithPlan();
    await registerWork(admin, plan.id, { date: addDays(TEST_DATE, -1) });
    const work = await registerWork(admin, plan.id);

    const { body } = await admin.get('/daily-works', { siteId, date: TEST_DATE }).expect(200);

    expect(body.items).toEqual([work]);
  });

  it.each([
    ['an expired plan', { validUntil: addDays(TEST_DATE, -1) }],
    ['a risk assessment', { kind: 'riskAssessment' }],
  ])('rejects %s as the plan', async (_name, planFields) => {
    const { siteId, admin, plan } = await createSiteWithPlan(planFields);

    const { body } = await admin.post('/daily-works', buildDailyWork(siteId, plan.id)).expect(400);

    expect(body.code).toBe('work_plan_unavailable');
  });

  it("rejects another site's plan", async () => {
    const { plan } = await createSiteWithPlan();
    const { siteId, admin } = await server.createSite();

    await admin.post('/daily-works', buildDailyWork(siteId, plan.id)).expect(400);
  });

  it('rejects an id that exists', async () => {
    const { admin, plan } = await createSiteWithPlan();
    const work = await registerWork(admin, plan.id);

    await admin.post('/daily-works', work).expect(409);
  });

  it('forbids every write to a worker', async () => {
    const { siteId, admin, worker, plan } = await createSiteWithPlan();
    const work = await registerWork(admin, plan.id);

    await worker.post('/daily-works', buildDailyWork(siteId, plan.id)).expect(403);
    await worker.post('/daily-works/repeat', { siteId, date: TEST_DATE }).expect(403);
    await worker.put(`/daily-works/${work.id}`, work).expect(403);
    await worker.delete(`/daily-works/${work.id}`).expect(403);
  });
});

describe('editing and deletion', () => {
  it('rejects an edit of an outdated version', async () => {
    const { admin, plan } = await createSiteWithPlan();
    const work = await registerWork(admin, plan.id);
    await admin.put(`/daily-works/${work.id}`, { ...work, location: '6F' }).expect(200);

    const { body } = await admin.put(`/daily-works/${work.id}`, work).expect(409);

    expect(body.code).toBe('stale_version');
  });

  it('edits a work whose plan was deleted', async () => {
    const { admin, integration, plan } = await createSiteWithPlan();
    const work = await registerWork(admin, plan.id);
    await integration.delete(`/integration/web-documents/${plan.id}`).expect(204);

    const { body } = await admin.put(`/daily-works/${work.id}`, { ...work, location: '6F' });

    expect(body).toMatchObject({ location: '6F', workPlanTitle: plan.title });
  });

  it('rejects a change to an unknown plan', async () => {
    const { admin, plan } = await createSiteWithPlan();
    const work = await registerWork(admin, plan.id);

    await admin.put(`/daily-works/${work.id}`, { ...work, workPlanId: randomUUID() }).expect(400);
  });

  it("removes a deleted work from a worker's cache", async () => {
    const { admin, worker, plan } = await createSiteWithPlan();
    const { id } = await registerWork(admin, plan.id);
    const { cursor } = await readFeed(worker);

    await admin.delete(`/daily-works/${id}`).expect(204);

    expect((await readFeed(worker, cursor)).deletions).toMatchObject([{ type: 'dailyWork', id }]);
  });

  it('refuses to delete a work whose TBM log is in signing', async () => {
    const { admin, work } = await createSigningLog(server);

    const { body } = await admin.delete(`/daily-works/${work.id}`).expect(409);

    expect(body.code).toBe('work_has_tbm_log');
  });

  it('deletes a work whose TBM log is a draft', async () => {
    const site = await server.createSite();
    const { work } = await createTbmDraft(site);

    await site.admin.delete(`/daily-works/${work.id}`).expect(204);
  });

  it("hides a work from another site's administrator", async () => {
    const { admin, plan } = await createSiteWithPlan();
    const { admin: outsider } = await server.createSite();
    const { id } = await registerWork(admin, plan.id);

    await outsider.delete(`/daily-works/${id}`).expect(404);
  });
});

describe('repeating the previous work day', () => {
  async function repeatWorks(admin) {
    const input = { siteId: admin.siteId, date: TEST_DATE };
    return (await admin.post('/daily-works/repeat', input).expect(200)).body;
  }

  it('copies the latest earlier date that has works', async () => {
    const { admin, plan } = await createSiteWithPlan();
    await registerWork(admin, plan.id, { date: addDays(TEST_DATE, -4), location: 'Thursday' });
    await registerWork(admin, plan.id, { date: addDays(TEST_DATE, -3), location: 'Friday' });

    const { items } = await repeatWorks(admin);

    expect(items).toMatchObject([{ date: TEST_DATE, location: 'Friday' }]);
  });

  it('includes the last work day before a long break in a first sync', async () => {
    const { admin, plan } = await createSiteWithPlan();
    await registerWork(admin, plan.id, { date: addDays(TEST_DATE, -10) });
    const work = await registerWork(admin, plan.id, { date: addDays(TEST_DATE, -9) });

    expect(await readRecords(admin, 'dailyWork')).toEqual([work]);
  });

  it('skips a work whose plan has expired', async () => {
    const yesterday = addDays(TEST_DATE, -1);
    const { admin, plan } = await createSiteWithPlan({ validUntil: yesterday });
    await registerWork(admin, plan.id, { date: yesterday });

    expect(await repeatWorks(admin)).toEqual({ items: [], skippedCount: 1 });
  });

  it('copies once when two requests arrive together', async () => {
    const { admin, plan } = await createSiteWithPlan();
    await registerWork(admin, plan.id, { date: addDays(TEST_DATE, -1) });

    const results = await Promise.all([repeatWorks(admin), repeatWorks(admin)]);

    expect(results.flatMap(result => result.items)).toHaveLength(1);
  });
});

import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { readFeed, readRecords } from '../../../test/client.js';
import { useTestServer } from '../../../test/testServer.js';
import {
  buildRiskAssessment,
  buildWorkPlan,
  publishDocument,
  TEST_DATE,
} from '../../../test/webDocuments.js';
import { addDays } from '../../utils/siteTime.js';

const server = useTestServer();

async function listDocuments(member, date?) {
  const { body } = await member.get('/web-documents', { siteId: member.siteId, date }).expect(200);
  return body.items;
}

describe('integration routes', () => {
  it('delivers a published document to a worker', async () => {
    const { integration, worker } = await server.createSite();

    const assessment = await publishDocument(integration, buildRiskAssessment());

    expect(await readRecords(worker, 'webDocument')).toMatchObject([assessment]);
  });

  it('clears an optional field that the replacement omits', async () => {
    const { integration, worker } = await server.createSite();
    const plan = await publishDocument(integration, buildWorkPlan());

    await publishDocument(integration, { ...plan, title: 'Revised', trainingContent: undefined });

    expect(await listDocuments(worker)).toMatchObject([
      { title: 'Revised', trainingContent: null },
    ]);
  });

  it('does not deliver an unchanged document again', async () => {
    const { integration, worker } = await server.createSite();
    const plan = await publishDocument(integration, buildWorkPlan());
    const { cursor } = await readFeed(worker);

    await publishDocument(integration, plan);

    expect((await readFeed(worker, cursor)).records).toEqual({});
  });

  it('keeps the documents of two sites apart when they share an id', async () => {
    const [first, second] = [await server.createSite(), await server.createSite()];
    const plan = await publishDocument(first.integration, buildWorkPlan());

    await publishDocument(second.integration, { ...plan, title: 'Second site' });
    await second.integration.delete(`/integration/web-documents/${plan.id}`).expect(204);

    expect(await listDocuments(first.worker)).toMatchObject([plan]);
  });

  it('links documents whose ids are not UUIDs', async () => {
    const { integration, worker } = await server.createSite();
    const { body } = await integration
      .put('/integration/web-documents/WP-14', buildWorkPlan({ id: undefined }))
      .expect(200);

    await publishDocument(integration, buildRiskAssessment({ linkedWorkPlanId: 'WP-14' }));

    await worker.get(`/web-documents/${body.id}`, { siteId: worker.siteId }).expect(200);
    expect(await listDocuments(worker)).toContainEqual(
      expect.objectContaining({ linkedWorkPlanId: body.id }),
    );
  });

  it('delivers a deletion to a phone that was offline', async () => {
    const { integration, worker } = await server.createSite();
    const plan = await publishDocument(integration, buildWorkPlan());
    const { cursor } = await readFeed(worker);

    await integration.delete(`/integration/web-documents/${plan.id}`).expect(204);

    const { deletions } = await readFeed(worker, cursor);
    expect(deletions).toMatchObject([{ type: 'webDocument', id: plan.id }]);
  });

  it('accepts the deletion of an unknown document', async () => {
    const { integration } = await server.createSite();

    await integration.delete(`/integration/web-documents/${randomUUID()}`).expect(204);
  });

  it("rejects an administrator's session token", async () => {
    const { admin } = await server.createSite();
    const plan = buildWorkPlan();

    await admin.put(`/integration/web-documents/${plan.id}`, plan).expect(401);
    await admin.delete(`/integration/web-documents/${plan.id}`).expect(401);
  });

  const row = { id: 'r1', hazard: 'Fall', level: 3, control: 'Guardrail' };
  it.each([
    ['riskRows.0.level', { riskRows: [{ ...row, level: 6 }] }],
    ['riskRows.1.id', { riskRows: [row, row] }],
    ['validUntil', { validUntil: addDays(TEST_DATE, -1) }],
    ['title', { title: 'a\0b' }],
    ['id', { id: randomUUID() }],
  ])('names the invalid field %s', async (path, fields) => {
    const { integration } = await server.createSite();
    const assessment = buildRiskAssessment();

    const { body } = await integration
      .put(`/integration/web-documents/${assessment.id}`, { ...assessment, ...fields })
      .expect(400);

    expect(body.fields).toMatchObject([{ path }]);
  });
});

describe('reads', () => {
  it.each([
    [-1, 0],
    [0, 1],
    [2, 1],
    [3, 0],
  ])('lists a three-day document %i days after its date %i times', async (dayCount, count) => {
    const { integration, worker } = await server.createSite();

    await publishDocument(integration, buildWorkPlan({ validUntil: addDays(TEST_DATE, 2) }));

    expect(await listDocuments(worker, addDays(TEST_DATE, dayCount))).toHaveLength(count);
  });

  it('omits a long-expired document from a first sync', async () => {
    const { integration, worker } = await server.createSite();

    await publishDocument(integration, buildWorkPlan({ date: addDays(TEST_DATE, -30) }));

    expect(await readRecords(worker, 'webDocument')).toEqual([]);
  });

  it('includes the old assessment of a current plan in a first sync', async () => {
    const { integration, worker } = await server.createSite();
    const plan = await publishDocument(integration, buildWorkPlan());

    await publishDocument(
      integration,
      buildRiskAssessment({ date: addDays(TEST_DATE, -30), linkedWorkPlanId: plan.id }),
    );

    expect(await readRecords(worker, 'webDocument')).toHaveLength(2);
  });

  it.each([
    ['expired before the snapshot', -7, ['riskAssessment', 'workPlan']],
    ['in the snapshot', -6, ['workPlan']],
  ])(
    'delivers what a phone lacks when a plan that is %s is extended',
    async (_title, dayCount, kinds) => {
      const { integration, worker } = await server.createSite();
      const date = addDays(TEST_DATE, -30);
      const validUntil = addDays(TEST_DATE, dayCount);
      const plan = await publishDocument(integration, buildWorkPlan({ date, validUntil }));
      await publishDocument(integration, buildRiskAssessment({ date, linkedWorkPlanId: plan.id }));
      const { cursor } = await readFeed(worker);

      await publishDocument(integration, { ...plan, validUntil: TEST_DATE });

      const { records } = await readFeed(worker, cursor);
      expect(records.webDocument.map(document => document.kind).sort()).toEqual(kinds);
    },
  );

  describe('an assessment that is redelivered with its plan', () => {
    async function redeliverAssessment() {
      const { siteId, integration, worker } = await server.createSite();
      const date = addDays(TEST_DATE, -30);
      const plan = await publishDocument(integration, buildWorkPlan({ date, validUntil: date }));
      const assessment = await publishDocument(
        integration,
        buildRiskAssessment({ date, linkedWorkPlanId: plan.id }),
      );
      const path = `/web-documents/${assessment.id}?siteId=${siteId}`;
      const readAssessment = async () => (await worker.get(path).expect(200)).body;
      const { version } = await readAssessment();
      await publishDocument(integration, { ...plan, validUntil: TEST_DATE });
      return { integration, assessment, originalVersion: version, readAssessment };
    }

    it('keeps its content version, also after an unchanged import', async () => {
      const { integration, assessment, originalVersion, readAssessment } =
        await redeliverAssessment();

      await publishDocument(integration, assessment);

      expect((await readAssessment()).contentVersion).toBe(originalVersion);
    });

    it('has no separate content version after a change', async () => {
      const { integration, assessment, readAssessment } = await redeliverAssessment();

      await publishDocument(integration, { ...assessment, title: 'Revised' });

      expect((await readAssessment()).contentVersion).toBeNull();
    });
  });

  it("hides a document from another site's member", async () => {
    const { siteId, integration } = await server.createSite();
    const { admin: outsider } = await server.createSite();
    const plan = await publishDocument(integration, buildWorkPlan());

    await outsider.get(`/web-documents/${plan.id}`, { siteId }).expect(403);
    await outsider.get(`/web-documents/${plan.id}`, { siteId: outsider.siteId }).expect(404);
  });
});

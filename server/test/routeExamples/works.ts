import { addMilliseconds, DAY_MS, getSiteDate } from '../../src/utils/siteTime.js';
import {
  buildDailyWork,
  buildRiskAssessment,
  buildWorkPlan,
  publishDocument,
  registerWork,
} from '../webDocuments.js';
import { buildDateQuery, runExample } from './requests.js';

function publishPlan({ integration, now }, fields = {}) {
  return publishDocument(integration, buildWorkPlan({ date: getSiteDate(now), ...fields }));
}

export const workExamples = {
  saveWebDocument({ now }) {
    const date = getSiteDate(now);
    const body = buildRiskAssessment({ date, sections: buildWorkPlan().sections });
    return { caller: 'integration', params: { id: body.id }, body };
  },

  async deleteWebDocument(site) {
    return { caller: 'integration', params: { id: (await publishPlan(site)).id } };
  },

  async listWebDocuments(site) {
    await publishPlan(site);
    return { caller: 'worker', query: buildDateQuery(site) };
  },

  async getWebDocument(site) {
    const { id } = await publishPlan(site);
    return { caller: 'worker', params: { id }, query: { siteId: site.siteId } };
  },

  async createDailyWork(site) {
    const { id, date } = await publishPlan(site);
    return { caller: 'admin', body: buildDailyWork(site.siteId, id, { date }) };
  },

  async listDailyWorks(site) {
    await runExample(workExamples, 'createDailyWork', site);
    return { caller: 'worker', query: buildDateQuery(site) };
  },

  async repeatDailyWorks(site) {
    const date = getSiteDate(addMilliseconds(site.now, -DAY_MS));
    const plan = await publishPlan(site, { date, validUntil: getSiteDate(site.now) });
    await registerWork(site.admin, plan.id, { date });
    return { caller: 'admin', body: buildDateQuery(site) };
  },

  async updateDailyWork(site) {
    const work = await runExample(workExamples, 'createDailyWork', site);
    const { id, version, workType, detailType, workPlanId } = work;
    const body = { version, workType, detailType, workPlanId, location: '102동 6층' };
    return { caller: 'admin', params: { id }, body };
  },

  async deleteDailyWork(site) {
    const { id } = await runExample(workExamples, 'createDailyWork', site);
    return { caller: 'admin', params: { id } };
  },
};

import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import { getSiteDate } from '../../src/utils/siteTime.js';
import { runExample } from './requests.js';

const POLL_INTERVAL_MS = 100;
const MAX_POLL_COUNT = 250;

/** A reused site would reach its limit of unfinished exports, so each example deletes the last. */
const lastExportIdsBySiteId = new Map();

async function waitUntilReady(admin, id) {
  for (let pollCount = 0; pollCount < MAX_POLL_COUNT; pollCount += 1) {
    if ((await admin.post(`/exports/${id}/links`)).ok) {
      return;
    }
    await setTimeout(POLL_INTERVAL_MS);
  }
  throw new Error(`Export ${id} is not ready after ${MAX_POLL_COUNT} polls`);
}

export const exportExamples = {
  async createExport({ siteId, admin, now }) {
    if (lastExportIdsBySiteId.has(siteId)) {
      await admin.delete(`/exports/${lastExportIdsBySiteId.get(siteId)}`);
    }
    const id = randomUUID();
    lastExportIdsBySiteId.set(siteId, id);
    const range = { firstDate: getSiteDate(now), lastDate: getSiteDate(now) };
    const body = { id, siteId, ...range, format: 'xlsx', includesHealthNotes: true };
    return { caller: 'admin', body };
  },

  async deleteExport(site) {
    const { id } = await runExample(exportExamples, 'createExport', site);
    return { caller: 'admin', params: { id } };
  },

  async createExportLink(site) {
    const { id } = await runExample(exportExamples, 'createExport', site);
    await site.runJobs?.();
    await waitUntilReady(site.admin, id);
    return { caller: 'admin', params: { id } };
  },
};

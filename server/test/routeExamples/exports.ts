import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import { getSiteDate } from '../../src/utils/siteTime.js';
import { runExample } from './requests.js';

const POLL_INTERVAL_MS = 100;
const MAX_POLL_COUNT = 250;

/** A reused site would reach its limit of unfinished exports, so each example deletes the last. */
const lastExportIdsBySiteId = new Map();
let lastExport;

/** Waits for the last export of any site, whose job would compete with the next request. */
async function waitForJobRunner({ runJobs }) {
  if (runJobs || !lastExport) {
    return;
  }
  const { admin, id } = lastExport;
  for (let pollCount = 0; pollCount < MAX_POLL_COUNT; pollCount += 1) {
    if ((await admin.post(`/exports/${id}/links`)).body.code !== 'export_not_ready') {
      return;
    }
    await setTimeout(POLL_INTERVAL_MS);
  }
  throw new Error(`Export ${id} is not ready after ${MAX_POLL_COUNT} polls`);
}

export const exportExamples = {
  async createExport({ siteId, admin, now, runJobs }) {
    await waitForJobRunner({ runJobs });
    if (lastExportIdsBySiteId.has(siteId)) {
      await admin.delete(`/exports/${lastExportIdsBySiteId.get(siteId)}`);
    }
    const id = randomUUID();
    lastExportIdsBySiteId.set(siteId, id);
    lastExport = { admin, id };
    const range = { firstDate: getSiteDate(now), lastDate: getSiteDate(now) };
    const body = { id, siteId, ...range, format: 'xlsx', includesHealthNotes: true };
    return { caller: 'admin', body };
  },

  async deleteExport(site) {
    const { id } = await runExample(exportExamples, 'createExport', site);
    await waitForJobRunner(site);
    return { caller: 'admin', params: { id } };
  },

  async createExportLink(site) {
    const { id } = await runExample(exportExamples, 'createExport', site);
    await site.runJobs?.();
    await waitForJobRunner(site);
    return { caller: 'admin', params: { id } };
  },
};

import { randomUUID } from 'node:crypto';
import { getSiteDate } from '../../src/utils/siteTime.js';
import { readExport } from '../exports.js';
import { waitUntil } from '../waitUntil.js';
import { runExample } from './requests.js';

async function createReadyExport(site) {
  const { id } = await runExample(exportExamples, 'createExport', site);
  await site.runJobs();
  await waitUntil(async () => {
    const { status } = await readExport(site.admin, id);
    if (status !== 'ready') {
      throw new Error(`Expected export ${id} to be ready, but its status is ${status}`);
    }
  });
  return { caller: 'admin', params: { id } };
}

export const exportExamples = {
  createExport: ({ siteId, now }) => ({
    caller: 'admin',
    body: {
      id: randomUUID(),
      siteId,
      format: 'xlsx',
      firstDate: getSiteDate(now),
      lastDate: getSiteDate(now),
      includesHealthNotes: true,
    },
  }),
  async deleteExport(site) {
    const { id } = await runExample(exportExamples, 'createExport', site);
    return { caller: 'admin', params: { id } };
  },
  createExportLink: createReadyExport,
};

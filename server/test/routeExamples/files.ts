import { randomUUID } from 'node:crypto';
import { createImage, uploadPhoto } from '../files.js';
import { runExample } from './requests.js';

async function buildFileRequest({ worker }) {
  return { caller: 'worker', params: { id: await uploadPhoto(worker) } };
}

export const fileExamples = {
  uploadFile: async ({ siteId }) => ({
    caller: 'worker',
    body: { id: randomUUID(), siteId },
    file: await createImage().jpeg().toBuffer(),
  }),

  downloadFile: buildFileRequest,
  getFileType: buildFileRequest,
  createFileLink: buildFileRequest,

  async followDownloadLink(site) {
    const { path } = await runExample(fileExamples, 'createFileLink', site);
    return { caller: 'anonymous', params: { token: path.split('/').at(-1) } };
  },

  saveCertificate: async ({ siteId, worker }) => ({
    caller: 'worker',
    body: { siteId, fileId: await uploadPhoto(worker) },
  }),

  async deleteCertificate(site) {
    await runExample(fileExamples, 'saveCertificate', site);
    return { caller: 'worker', query: { siteId: site.siteId } };
  },

  saveLicense: async ({ siteId, worker }) => ({
    caller: 'worker',
    body: {
      siteId,
      fileId: await uploadPhoto(worker),
      licenseNo: '서울01-2024-0001',
      licenseExpiry: '2150-12-31',
    },
  }),

  async deleteLicense(site) {
    await runExample(fileExamples, 'saveLicense', site);
    return { caller: 'worker', query: { siteId: site.siteId } };
  },
};

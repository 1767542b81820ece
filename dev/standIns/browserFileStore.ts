import type { FileStore } from '../../src/shared/device/files';
import { phoneControls } from './phoneControls';
import { tabId } from './tabId';

const DOCUMENTS = `${tabId}_documents`;
const DOWNLOADS = `${tabId}_downloads`;

async function writeBlob(cacheName: string, name: string, blob: Blob): Promise<void> {
  await (await caches.open(cacheName)).put(`/${name}`, new Response(blob));
}

async function readBlob(cacheName: string, name: string): Promise<Blob | undefined> {
  return (await (await caches.open(cacheName)).match(`/${name}`))?.blob();
}

async function fetchBlob(url: string, headers?: Record<string, string>): Promise<Blob> {
  const response = await fetch(url, { headers });
  if (response.status !== 200) {
    throw new Error(`Expected status 200, received ${response.status}`);
  }
  return response.blob();
}

/** Keeps files in the Cache API, which survives a reload. */
export const browserFileStore: FileStore = {
  importFile: async (uri, name) => writeBlob(DOCUMENTS, name, await fetchBlob(uri)),
  async writeBase64(name, base64) {
    const blob = await fetchBlob(`data:image/png;base64,${base64}`);
    await writeBlob(DOCUMENTS, name, blob);
    return blob.size;
  },
  hasFile: async name => (await readBlob(DOCUMENTS, name)) !== undefined,
  deleteFile: async name => void (await (await caches.open(DOCUMENTS)).delete(`/${name}`)),
  getUri: async name => URL.createObjectURL((await readBlob(DOCUMENTS, name)) ?? new Blob()),
  createUploadPart: async ({ name, mime }) =>
    new File([(await readBlob(DOCUMENTS, name)) ?? ''], name, { type: mime }),
  async downloadFile({ url, headers, name }) {
    let blob = await readBlob(DOWNLOADS, name);
    if (!blob) {
      if (phoneControls.settings.getValue().isAirplaneMode) {
        throw new Error('Airplane mode');
      }
      blob = await fetchBlob(url, headers);
      await writeBlob(DOWNLOADS, name, blob);
    }
    return URL.createObjectURL(blob);
  },
  clearDownloads: async () => void (await caches.delete(DOWNLOADS)),
};

import {
  CachesDirectoryPath,
  copyFile,
  DocumentDirectoryPath,
  downloadFile,
  exists,
  mkdir,
  moveFile,
  stat,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import { REQUEST_TIMEOUT_MS } from '../shared/api/apiClient';
import type { FileStore } from '../shared/device/files';
import { getOrCreate } from '../shared/utils/collections';

const DOWNLOAD_DIRECTORY = `${CachesDirectoryPath}/downloads`;

/** Two views can ask for one file at once, and iOS cannot move a file onto an existing one. */
const activeDownloads = new Map<string, Promise<string>>();

function getPath(name: string): string {
  return `${DocumentDirectoryPath}/${name}`;
}

async function deleteIfExists(path: string): Promise<void> {
  if (await exists(path)) {
    await unlink(path);
  }
}

const downloadIfMissing: FileStore['downloadFile'] = async ({ url, headers, name }) => {
  const path = `${DOWNLOAD_DIRECTORY}/${name}`;
  if (!(await exists(path))) {
    // An interrupted download must not stay in the cache under the final name.
    const temporaryPath = `${path}.partial`;
    await mkdir(DOWNLOAD_DIRECTORY);
    const { statusCode } = await downloadFile({
      fromUrl: url,
      toFile: temporaryPath,
      headers,
      connectionTimeout: REQUEST_TIMEOUT_MS,
      readTimeout: REQUEST_TIMEOUT_MS,
      // iOS would keep a second copy, which `clearDownloads` does not delete.
      cacheable: false,
    }).promise;
    if (statusCode !== 200) {
      throw new Error(`The download of ${name} failed with status ${statusCode}`);
    }
    await moveFile(temporaryPath, path);
  }
  return `file://${path}`;
};

export const fileStore: FileStore = {
  importFile: (uri, name) => copyFile(uri, getPath(name)),
  async writeBase64(name, base64) {
    await writeFile(getPath(name), base64, 'base64');
    return (await stat(getPath(name))).size;
  },
  hasFile: name => exists(getPath(name)),
  deleteFile: name => deleteIfExists(getPath(name)),
  getUri: async name => `file://${getPath(name)}`,
  createUploadPart: async ({ name, mime }) => ({
    uri: `file://${getPath(name)}`,
    name,
    type: mime,
  }),
  downloadFile: options =>
    getOrCreate(activeDownloads, options.name, () =>
      downloadIfMissing(options).finally(() => activeDownloads.delete(options.name)),
    ),
  clearDownloads: () => deleteIfExists(DOWNLOAD_DIRECTORY),
};

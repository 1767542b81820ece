import { downloadFile } from '@dr.pogodin/react-native-fs';
import { fileStore } from './fileStore';

const mockFiles = new Map();

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/caches',
  DocumentDirectoryPath: '/documents',
  downloadFile: jest.fn(),
  exists: async path => mockFiles.has(path),
  mkdir: async path => mockFiles.set(path, null),
  stat: async path => ({ size: mockFiles.get(path).length }),
  writeFile: async (path, content, encoding) => mockFiles.set(path, Buffer.from(content, encoding)),
  copyFile: async (source, path) =>
    mockFiles.set(path, mockFiles.get(source.replace('file://', ''))),
  async moveFile(source, path) {
    mockFiles.set(path, mockFiles.get(source));
    mockFiles.delete(source);
  },
  async unlink(path) {
    if (!mockFiles.has(path)) {
      throw new Error('ENOENT');
    }
    [...mockFiles.keys()].filter(key => key.startsWith(path)).forEach(key => mockFiles.delete(key));
  },
}));

const request = {
  url: 'https://api.test/files/1',
  headers: { Authorization: 'Bearer a' },
  name: '1.jpg',
};

function mockDownloadOnce(getResult) {
  downloadFile.mockImplementationOnce(({ toFile }) => {
    mockFiles.set(toFile, 'content');
    return { promise: getResult() };
  });
}

const succeed = async () => ({ statusCode: 200 });

beforeEach(() => {
  mockFiles.clear();
  downloadFile.mockReset();
});

it('copies a picked file into the documents directory', async () => {
  mockFiles.set('/caches/picked.jpg', 'photo');

  await fileStore.importFile('file:///caches/picked.jpg', '1.jpg');

  expect(mockFiles.get('/documents/1.jpg')).toBe('photo');
});

it('returns the decoded size of base64 content', async () => {
  expect(await fileStore.writeBase64('1.png', 'cGhvdG8=')).toBe(5);
});

it('deletes a file', async () => {
  await fileStore.writeBase64('1.png', 'cGhvdG8=');

  await fileStore.deleteFile('1.png');

  expect(await fileStore.hasFile('1.png')).toBe(false);
});

it('accepts the deletion of a file that does not exist', async () => {
  await expect(fileStore.deleteFile('1.jpg')).resolves.toBeUndefined();
});

it("creates an upload part in the form of React Native's FormData", async () => {
  expect(await fileStore.createUploadPart({ name: '1.jpg', mime: 'image/jpeg' })).toEqual({
    uri: 'file:///documents/1.jpg',
    name: '1.jpg',
    type: 'image/jpeg',
  });
});

it('downloads a file once for concurrent and later requests', async () => {
  mockDownloadOnce(succeed);

  await Promise.all([fileStore.downloadFile(request), fileStore.downloadFile(request)]);

  expect(await fileStore.downloadFile(request)).toBe('file:///caches/downloads/1.jpg');
  expect(downloadFile.mock.calls).toMatchObject([
    [{ fromUrl: request.url, headers: request.headers }],
  ]);
});

it.each([
  ['is refused', async () => ({ statusCode: 403 })],
  ['is interrupted', () => Promise.reject(new Error('timeout'))],
])('downloads again after a download that %s', async (_, fail) => {
  mockDownloadOnce(fail);
  mockDownloadOnce(succeed);
  await expect(fileStore.downloadFile(request)).rejects.toThrow();

  await fileStore.downloadFile(request);

  expect(downloadFile).toHaveBeenCalledTimes(2);
});

it('keeps the documents when it clears the downloads', async () => {
  mockDownloadOnce(succeed);
  await fileStore.downloadFile(request);
  await fileStore.writeBase64('2.png', 'cGhvdG8=');

  await fileStore.clearDownloads();

  expect([...mockFiles.keys()]).toEqual(['/documents/2.png']);
});

// Runs the photo import, the queue and the native file store together, on a fake file system.
import { pickFiles } from '../src/features/files/services/pickFiles';
import { fileStore } from '../src/native/fileStore';
import { SqlitePhone } from './sqlitePhone';

const mockDisk = { documentDirectory: '', files: new Map() };

jest.mock('@dr.pogodin/react-native-fs', () => ({
  get DocumentDirectoryPath() {
    return mockDisk.documentDirectory;
  },
  exists: async path => mockDisk.files.has(path),
  unlink: async path => mockDisk.files.delete(path),
  copyFile: async (source, path) => mockDisk.files.set(path, mockDisk.files.get(source)),
}));

let phone;
let uploadedContents;

async function createUploadPart(file) {
  const { uri } = await fileStore.createUploadPart(file);
  return mockDisk.files.get(uri.replace('file://', ''));
}

beforeEach(async () => {
  mockDisk.documentDirectory = '/first-install/documents';
  mockDisk.files = new Map([['/caches/picked.jpg', 'photo bytes']]);
  uploadedContents = [];
  phone = new SqlitePhone();
  phone.device.fileStore = { ...fileStore, createUploadPart };
  phone.device.photoPicker.pickPhotos.mockResolvedValue([
    { uri: '/caches/picked.jpg', mime: 'image/jpeg', size: 11 },
  ]);
  phone.api.setHandler('POST /files', ({ body }, respondByDefault) => {
    uploadedContents.push(body.get('file'));
    return respondByDefault();
  });
  await phone.signIn();

  phone.api.isOnline = false;
  const { files } = await pickFiles(phone.device, 'camera', 1);
  await (
    await phone.enqueueWrite('/findings', { recordType: 'finding', files })
  ).waitForOutcome(20_000);
  phone.session.stopServices();
});

afterEach(() => phone.dispose());

async function restartOnline() {
  phone.api.isOnline = true;
  await phone.restartApp();
  await phone.waitUntilQueueIsEmpty();
}

it('uploads a queued photo after the OS purges the cache directory', async () => {
  mockDisk.files.delete('/caches/picked.jpg');

  await restartOnline();

  expect(uploadedContents).toEqual(['photo bytes']);
});

it("uploads a queued photo after an update changes the app's directory", async () => {
  mockDisk.documentDirectory = '/second-install/documents';
  mockDisk.files = new Map(
    [...mockDisk.files].map(([path, content]) => [path.replace('first', 'second'), content]),
  );

  await restartOnline();

  expect(uploadedContents).toEqual(['photo bytes']);
});

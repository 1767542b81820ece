import { createProblemResponse } from '../../../../test/FakeApi';
import { createFakeDevice } from '../../../../test/fakeDevice';
import { createApiClient } from '../../../shared/api/apiClient';
import { loadFile } from './loadFile';

function loadThumbnail(device, file) {
  return loadFile(device, createApiClient(device), file, 'thumbnail');
}

it("prefers the phone's own copy", async () => {
  const device = createFakeDevice();
  const photo = device.fileStore.addPhoto();

  expect(await loadThumbnail(device, photo)).toEqual({
    status: 'ready',
    uri: `file:///documents/${photo.name}`,
  });
});

it('downloads a file whose own copy is deleted', async () => {
  const state = await loadThumbnail(createFakeDevice(), { id: 'a', name: 'a.jpg' });

  expect(state).toEqual({ status: 'ready', uri: 'file:///downloads/a-thumbnail.jpg' });
});

it.each([
  ['pending', createProblemResponse(404, 'file_pending')],
  ['missing', createProblemResponse(404, 'not_found')],
  ['pdf', { status: 200, data: { mime: 'application/pdf' } }],
  ['unavailable', { status: 502, data: '' }],
])('reports %s after a failed download', async (status, response) => {
  const device = createFakeDevice();
  device.fileStore.downloadFile.mockRejectedValue(new Error('Download failed'));
  device.api.setHandler('GET /files/a/type', () => response);

  expect(await loadThumbnail(device, { id: 'a' })).toEqual({ status });
});

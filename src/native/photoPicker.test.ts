import ImageResizer from '@bam.tech/react-native-image-resizer';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { photoPicker } from './photoPicker';

jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock('@bam.tech/react-native-image-resizer', () => ({
  createResizedImage: jest.fn(async uri => ({ uri: `${uri}.jpg`, size: 300_000 })),
}));

beforeEach(() => jest.useFakeTimers());

const startPicker = (source, maxCount = 5) =>
  photoPicker.pickPhotos({ source, maxCount, maxEdgePx: 1920 });

async function pickPhotos(source, maxCount?) {
  const [photos] = await Promise.all([startPicker(source, maxCount), jest.runAllTimersAsync()]);
  return photos;
}

it('resolves only after the iOS gallery has closed', async () => {
  launchImageLibrary.mockResolvedValue({ didCancel: true });
  const onResolve = jest.fn();

  void startPicker('gallery').then(onResolve);
  await jest.advanceTimersByTimeAsync(500);
  expect(onResolve).not.toHaveBeenCalled();
  await jest.runAllTimersAsync();

  expect(onResolve).toHaveBeenCalledWith([]);
});

it('returns a JPEG for each gallery photo, whatever its label', async () => {
  launchImageLibrary.mockResolvedValue({
    assets: [
      { uri: 'file:///tmp/a.heic', type: 'image/jpg', fileSize: 4_000_000 },
      { uri: 'file:///tmp/b.png', type: 'image/png' },
    ],
  });

  expect(await pickPhotos('gallery')).toEqual([
    { uri: 'file:///tmp/a.heic.jpg', mime: 'image/jpeg', size: 300_000 },
    { uri: 'file:///tmp/b.png.jpg', mime: 'image/jpeg', size: 300_000 },
  ]);
});

it('only scales down, and drops the metadata', async () => {
  launchCamera.mockResolvedValue({ assets: [{ uri: 'file:///tmp/a.jpg' }] });

  await pickPhotos('camera');

  const [, width, height, , , , , keepsMetadata, options] =
    ImageResizer.createResizedImage.mock.lastCall;
  expect({ width, height, keepsMetadata, ...options }).toEqual({
    width: 1920,
    height: 1920,
    keepsMetadata: false,
    mode: 'contain',
    onlyScaleDown: true,
  });
});

it.each([
  [3, 3],
  [0, 1],
])('passes maxCount=%i as selectionLimit=%i', async (maxCount, selectionLimit) => {
  launchImageLibrary.mockResolvedValue({ didCancel: true });

  await pickPhotos('gallery', maxCount);

  expect(launchImageLibrary.mock.lastCall[0]).toMatchObject({ selectionLimit });
});

it('returns no photos when the user cancels', async () => {
  launchCamera.mockResolvedValue({ didCancel: true });

  expect(await pickPhotos('camera')).toEqual([]);
});

it('rejects when the picker resolves with an error code', async () => {
  launchCamera.mockResolvedValue({ errorCode: 'camera_unavailable' });

  await expect(pickPhotos('camera')).rejects.toThrow('camera_unavailable');
});

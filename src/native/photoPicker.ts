import ImageResizer from '@bam.tech/react-native-image-resizer';
import { Platform } from 'react-native';
import {
  launchCamera,
  launchImageLibrary,
  type ImagePickerResponse,
} from 'react-native-image-picker';
import type { PhotoPicker, PickedFile } from '../shared/device/files';

const JPEG_QUALITY_PERCENT = 80;
/** Longer than the animation with which iOS closes a sheet. */
const IOS_DISMISSAL_DURATION_MS = 600;

/** Also converts HEIC, applies the EXIF orientation, and drops the metadata with its location. */
async function resizePhoto(sourceUri: string, maxEdgePx: number): Promise<PickedFile> {
  const rotationDegrees = 0;
  const outputDirectory = null;
  const keepsMetadata = false;
  const { uri, size } = await ImageResizer.createResizedImage(
    sourceUri,
    maxEdgePx,
    maxEdgePx,
    'JPEG',
    JPEG_QUALITY_PERCENT,
    rotationDegrees,
    outputDirectory,
    keepsMetadata,
    { mode: 'contain', onlyScaleDown: true },
  );
  return { uri, size, mime: 'image/jpeg' };
}

async function launchGallery(maxCount: number): Promise<ImagePickerResponse> {
  // The library reads a limit of 0 as unlimited.
  const selectionLimit = Math.max(maxCount, 1);
  const response = await launchImageLibrary({ mediaType: 'photo', selectionLimit });
  if (Platform.OS === 'ios') {
    // The library resolves while the gallery is still closing, and has no event for the end. A
    // `Modal` below it that unmounts before then is not dismissed, and blocks every touch.
    await new Promise<void>(resolve => setTimeout(resolve, IOS_DISMISSAL_DURATION_MS));
  }
  return response;
}

export const photoPicker: PhotoPicker = {
  async pickPhotos({ source, maxCount, maxEdgePx }) {
    const { assets = [], errorCode } =
      source === 'camera'
        ? await launchCamera({ mediaType: 'photo' })
        : await launchGallery(maxCount);
    if (errorCode) {
      throw new Error(`The ${source} picker failed with errorCode ${errorCode}`);
    }
    const photos: PickedFile[] = [];
    // One at a time: a decoded photo takes about 50 MB.
    for (const { uri } of assets) {
      if (!uri) {
        throw new Error(`The ${source} picker returned an asset with no uri`);
      }
      photos.push(await resizePhoto(uri, maxEdgePx));
    }
    return photos;
  },
};

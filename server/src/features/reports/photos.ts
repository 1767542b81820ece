import type { Content } from 'pdfmake/interfaces.js';
import sharp from 'sharp';
import type { Dependencies } from '../../dependencies.js';
import { readFileContents } from '../files/index.js';
import { createJpeg, createTable, createText, splitIntoRows } from './pdf/elements.js';

const PHOTO_WIDTH_PT = 250;
const PHOTO_HEIGHT_PT = 188;
/** 230 dpi at the printed width. */
const PHOTO_EDGE_PX = 800;

/** A `thumbnail` has half the resolution, and needs no decoding and little memory. */
export type PhotoSize = 'print' | 'thumbnail';

/** Returns the photos by file id, without those that are not uploaded yet. */
export async function loadPhotos(
  dependencies: Dependencies,
  photoIds: string[],
  photoSize: PhotoSize,
): Promise<Map<string, Buffer>> {
  if (photoSize === 'thumbnail') {
    return readFileContents(dependencies, photoIds, 'thumbnail');
  }
  const photos = new Map<string, Buffer>();
  for (const [photoId, original] of await readFileContents(dependencies, photoIds)) {
    const photo = await sharp(original)
      .resize(PHOTO_EDGE_PX, PHOTO_EDGE_PX, { fit: 'inside', withoutEnlargement: true })
      .jpeg({ quality: 75 })
      .toBuffer();
    photos.set(photoId, photo);
  }
  return photos;
}

function createPhotoCell(photo: Buffer | undefined): Content {
  return photo
    ? createJpeg(photo, PHOTO_WIDTH_PT, PHOTO_HEIGHT_PT)
    : createText('사진 미수신', { style: 'caption', alignment: 'center', margin: [0, 8] });
}

export function createPhotoTable(
  heading: string,
  photoIds: string[],
  photos: Map<string, Buffer>,
): Content {
  const rows = splitIntoRows(photoIds, 2).map(row =>
    row.map(photoId => (photoId ? createPhotoCell(photos.get(photoId)) : '')),
  );
  return rows.length > 0
    ? createTable({ heading, widthPercentages: [50, 50], rows, keepsRowsWhole: true })
    : [];
}

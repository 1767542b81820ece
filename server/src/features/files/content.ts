import { readFile, stat } from 'node:fs/promises';
import { fileTypeFromFile } from 'file-type';
import sharp from 'sharp';
import { ProblemError } from '../../http/problem.js';
import { fileDamaged, fileEmpty, imageTooLarge, unsupportedFileType } from './problems.js';
import type { StoredMimeType } from './tables.js';

const IMAGE_MIME_TYPES = ['image/jpeg', 'image/png', 'image/webp'];
const MAX_PIXEL_COUNT = 51_000_000;
const FULL_EDGE_PX = 1920;
const THUMBNAIL_EDGE_PX = 400;
const PDF_TRAILER_BYTES = 4096;

// No image is processed twice, so the operation cache would only hold memory.
sharp.cache(false);
// Each thread keeps its own buffers, and `MALLOC_ARENA_MAX` raises the default to one per core.
sharp.concurrency(1);

export interface NormalizedContent {
  mime: StoredMimeType;
  content: Buffer;
  thumbnail?: Buffer;
}

/** The output has no metadata. Transparency becomes white, which keeps a signature legible. */
function encodeJpeg(image: Buffer | string, edgePx: number): Promise<Buffer> {
  // `optimiseCoding` holds a whole image in memory to make the file 5% smaller.
  // `failOn: 'warning'`, the default, rejects the valid photos of some phone cameras.
  return sharp(image, { failOn: 'error', autoOrient: true })
    .resize(edgePx, edgePx, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 85, optimiseCoding: false })
    .toBuffer();
}

function throwFileDamaged(): never {
  throw new ProblemError(fileDamaged);
}

async function normalizeImage(imagePath: string): Promise<NormalizedContent> {
  const { width, height } = await sharp(imagePath, { failOn: 'error', limitInputPixels: false })
    .metadata()
    .catch(throwFileDamaged);
  if (width * height > MAX_PIXEL_COUNT) {
    throw new ProblemError(imageTooLarge);
  }
  const content = await encodeJpeg(imagePath, FULL_EDGE_PX).catch(throwFileDamaged);
  return { mime: 'image/jpeg', content, thumbnail: await encodeJpeg(content, THUMBNAIL_EDGE_PX) };
}

/** Decides the type from the bytes, and returns what is stored. An image is never read whole. */
export async function normalizeContent(uploadPath: string): Promise<NormalizedContent> {
  if ((await stat(uploadPath)).size === 0) {
    throw new ProblemError(fileEmpty);
  }
  const mime = (await fileTypeFromFile(uploadPath).catch(throwFileDamaged))?.mime ?? '';
  if (IMAGE_MIME_TYPES.includes(mime)) {
    return normalizeImage(uploadPath);
  }
  if (mime !== 'application/pdf') {
    throw new ProblemError(unsupportedFileType);
  }
  const content = await readFile(uploadPath);
  if (!content.subarray(-PDF_TRAILER_BYTES).includes('%%EOF')) {
    throwFileDamaged();
  }
  return { mime, content };
}

import { readFile, stat } from 'node:fs/promises';
import { fileTypeFromFile } from 'file-type';
import sharp from 'sharp';
import { ProblemError } from '../../http/problem.js';
import { LOW_MEMORY_FLAGS, runChildProcess } from '../../utils/childProcess.js';
import { encodeImage, FULL_EDGE_PX, type EncodedImage } from './images/encodeImage.js';
import { fileDamaged, fileEmpty, imageTooLarge, unsupportedFileType } from './problems.js';
import type { StoredMimeType } from './tables.js';

const IMAGE_MIME_TYPES = ['image/jpeg', 'image/png', 'image/webp'];
const IMAGE_WORKER_URL = new URL('./images/imageWorker.js', import.meta.url);
const MAX_PIXEL_COUNT = 51_000_000;
const LARGE_FILE_BYTES = 2_000_000;
const PDF_TRAILER_BYTES = 4096;

export interface Upload {
  path: string;
  /** The type that is stored. */
  mime: StoredMimeType;
  /** True for more bytes or pixels than a photo that the app has resized. */
  isLarge: boolean;
}

export interface NormalizedContent {
  content: Buffer;
  thumbnail?: Buffer;
}

function throwFileDamaged(): never {
  throw new ProblemError(fileDamaged);
}

/** Decides the type from the bytes, and reads only the file's header. */
export async function inspectUpload(path: string): Promise<Upload> {
  const { size } = await stat(path);
  if (size === 0) {
    throw new ProblemError(fileEmpty);
  }
  const isLargeFile = size > LARGE_FILE_BYTES;
  const mime = (await fileTypeFromFile(path).catch(throwFileDamaged))?.mime ?? '';
  if (mime === 'application/pdf') {
    return { path, mime, isLarge: isLargeFile };
  }
  if (!IMAGE_MIME_TYPES.includes(mime)) {
    throw new ProblemError(unsupportedFileType);
  }
  const { width, height } = await sharp(path, { failOn: 'error', limitInputPixels: false })
    .metadata()
    .catch(throwFileDamaged);
  if (width * height > MAX_PIXEL_COUNT) {
    throw new ProblemError(imageTooLarge);
  }
  return {
    path,
    mime: 'image/jpeg',
    isLarge: isLargeFile || Math.max(width, height) > FULL_EDGE_PX,
  };
}

/** Returns what is stored. */
export async function normalizeContent(upload: Upload): Promise<NormalizedContent> {
  if (upload.mime === 'application/pdf') {
    const content = await readFile(upload.path);
    return content.subarray(-PDF_TRAILER_BYTES).includes('%%EOF')
      ? { content }
      : throwFileDamaged();
  }
  const input = { imagePath: upload.path };
  // In this process, glibc would keep a large image's buffers in the arena of every thread.
  const image = upload.isLarge
    ? await runChildProcess<EncodedImage | undefined>(IMAGE_WORKER_URL, input, LOW_MEMORY_FLAGS)
    : await encodeImage(input);
  return image ?? throwFileDamaged();
}

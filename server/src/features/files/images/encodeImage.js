// JavaScript, because `imageWorker.js` imports it.
import sharp from 'sharp';

export const FULL_EDGE_PX = 1920;
const THUMBNAIL_EDGE_PX = 400;

// No image is processed twice, so the operation cache would only hold memory.
sharp.cache(false);
// Each thread keeps its own buffers.
sharp.concurrency(1);

/** @typedef {{ content: Buffer, thumbnail: Buffer }} EncodedImage */

/**
 * The output has no metadata. Transparency becomes white, which keeps a signature legible.
 *
 * @param {Buffer | string} image
 * @param {number} edgePx
 */
function encodeJpeg(image, edgePx) {
  // `optimiseCoding` holds a whole image in memory to make the file 5% smaller.
  // `failOn: 'warning'`, the default, rejects the valid photos of some phone cameras.
  return sharp(image, { failOn: 'error', autoOrient: true })
    .resize(edgePx, edgePx, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 85, optimiseCoding: false })
    .toBuffer();
}

/**
 * @param {{ imagePath: string }} input
 * @returns {Promise<EncodedImage | undefined>} Undefined when the image cannot be decoded.
 */
export async function encodeImage({ imagePath }) {
  const content = await encodeJpeg(imagePath, FULL_EDGE_PX).catch(() => undefined);
  return content && { content, thumbnail: await encodeJpeg(content, THUMBNAIL_EDGE_PX) };
}

import { hash } from 'node:crypto';
import sharp from 'sharp';
import type { Member } from '../../src/records/member.js';
import type { SeedContext } from './context.js';
import { storeImage } from './storeImage.js';

const LOOP_COUNT = 7;
const renderedImages = new Map<string, Promise<Buffer>>();

/** Returns a cursive stroke with an underline. The same `name` always gives the same shape. */
function drawSignaturePath(name: string): string {
  const bytes = hash('sha256', name, 'buffer');
  const loops = Array.from({ length: LOOP_COUNT }, (_, index) => {
    const height = (index % 3 === 0 ? 90 : 25) + (bytes.readUInt8(index) % 50);
    const width = 28 + (bytes.readUInt8(index + LOOP_COUNT) % 22);
    const slant = (bytes.readUInt8(index + 2 * LOOP_COUNT) % 20) - 12;
    return `c${width} -4 ${width + 14} ${-height} ${width / 2 + 8} ${-height} s${-width / 2} ${height + 18} ${width / 2 - 8} ${height + slant / 2}`;
  });
  return `M50 175 ${loops.join(' ')} M60 208 q150 -22 ${250 + (bytes.readUInt8(31) % 60)} -14`;
}

export function renderSignature(name: string): Promise<Buffer> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="420" height="250"><rect width="420" height="250" fill="#fff"/><path d="${drawSignaturePath(name)}" fill="none" stroke="#0f172a" stroke-width="4" stroke-linecap="round"/></svg>`;
  const image = renderedImages.get(name) ?? sharp(Buffer.from(svg)).png().toBuffer();
  renderedImages.set(name, image);
  return image;
}

/** Uploads a drawn signature as `signer`, and returns its file id. */
export async function storeSeedSignature(
  { dependencies }: SeedContext,
  signer: Member,
): Promise<string> {
  return storeImage(dependencies, signer, await renderSignature(signer.name));
}

import sharp from 'sharp';
import type { Member } from '../../src/records/member.js';
import type { SeedContext } from './context.js';
import { scenes, type Scene } from './scenes/index.js';
import { storeImage } from './storeImage.js';

export type { Scene };

const renderedScenes = new Map<Scene, Promise<Buffer>>();

function renderScene(scene: Scene): Promise<Buffer> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="800" height="600" viewBox="0 0 400 300">${scenes[scene]}</svg>`;
  const image =
    renderedScenes.get(scene) ?? sharp(Buffer.from(svg)).jpeg({ quality: 92 }).toBuffer();
  renderedScenes.set(scene, image);
  return image;
}

/** Uploads a drawing of `scene` as `owner`, and returns the file id for a record to claim. */
export async function storeSeedPhoto(
  { dependencies }: SeedContext,
  owner: Member,
  scene: Scene,
): Promise<string> {
  return storeImage(dependencies, owner, await renderScene(scene));
}

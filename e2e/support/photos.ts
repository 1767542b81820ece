import { scenes } from '../../server/dev/seed/scenes';

const SCENE_NAMES = ['floorOpening', 'slabEdge', 'rebar', 'scaffold', 'cable', 'excavator'];

export const PDF_FILE = {
  name: 'certificate.pdf',
  mimeType: 'application/pdf',
  buffer: Buffer.from('%PDF-1.4\n1 0 obj<</Type/Catalog>>endobj\n%%EOF\n'),
};

/** Returns a 2400 × 1800 JPEG, drawn in the page, for a file chooser. */
export async function createPhotoFile(phone, index = 0) {
  const sceneName = SCENE_NAMES[index % SCENE_NAMES.length];
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="400" height="300">${scenes[sceneName]}</svg>`;
  const dataUrl = await phone.page.evaluate(async source => {
    const image = Object.assign(new Image(), {
      src: `data:image/svg+xml,${encodeURIComponent(source)}`,
    });
    await image.decode();
    const canvas = Object.assign(document.createElement('canvas'), { width: 2400, height: 1800 });
    canvas.getContext('2d').drawImage(image, 0, 0, 2400, 1800);
    return canvas.toDataURL('image/jpeg');
  }, svg);
  return {
    name: `photo-${index}.jpg`,
    mimeType: 'image/jpeg',
    buffer: Buffer.from(dataUrl.split(',')[1], 'base64'),
  };
}

/** Answers the open source dialog with `files`, and waits until it closes. */
export async function chooseFiles(phone, source, files) {
  const sourceButton = phone.getButton(phone.t(`files:sources.${source}.title`));
  const [chooser] = await Promise.all([
    phone.page.waitForEvent('filechooser'),
    sourceButton.click(),
  ]);
  await chooser.setFiles(files);
  await sourceButton.waitFor({ state: 'detached' });
}

/** Adds `photoCount` gallery photos to the photo field on screen. */
export async function attachPhotos(phone, photoCount = 1) {
  const files = await Promise.all(
    Array.from({ length: photoCount }, (_, index) => createPhotoFile(phone, index)),
  );
  await phone.pressButton(phone.t('files:addPhoto'));
  await chooseFiles(phone, 'gallery', files);
}

const PHOTO_COLORS = ['#b45309', '#475569', '#15803d', '#1d4ed8', '#a21caf', '#0e7490'];

export const PDF_FILE = {
  name: 'certificate.pdf',
  mimeType: 'application/pdf',
  buffer: Buffer.from('%PDF-1.4\n1 0 obj<</Type/Catalog>>endobj\n%%EOF\n'),
};

/** Returns a 2400 × 1800 JPEG, drawn in the page, for a file chooser. */
export async function createPhotoFile(phone, index = 0) {
  const dataUrl = await phone.page.evaluate(
    color => {
      const canvas = Object.assign(document.createElement('canvas'), { width: 2400, height: 1800 });
      const context = canvas.getContext('2d');
      context.fillStyle = '#a9cdea';
      context.fillRect(0, 0, 2400, 1800);
      context.fillStyle = '#b39670';
      context.fillRect(0, 1300, 2400, 500);
      context.fillStyle = color;
      context.fillRect(600, 500, 500, 900);
      context.fillRect(1200, 800, 600, 600);
      return canvas.toDataURL('image/jpeg');
    },
    PHOTO_COLORS[index % PHOTO_COLORS.length],
  );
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

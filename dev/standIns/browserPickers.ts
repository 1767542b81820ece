import type { DocumentPicker, PhotoPicker, PickedFile } from '../../src/shared/device/files';

function chooseFiles(accept: string, multiple: boolean): Promise<File[]> {
  return new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept,
      multiple,
    });
    input.onchange = () => resolve([...(input.files ?? [])]);
    input.oncancel = () => resolve([]);
    input.click();
  });
}

function toPickedFile(blob: Blob): PickedFile {
  return { uri: URL.createObjectURL(blob), mime: blob.type, size: blob.size };
}

async function resizePhoto(file: File, maxEdgePx: number): Promise<PickedFile> {
  const bitmap = await createImageBitmap(file);
  const scale = Math.min(1, maxEdgePx / Math.max(bitmap.width, bitmap.height));
  const canvas = new OffscreenCanvas(
    Math.round(bitmap.width * scale),
    Math.round(bitmap.height * scale),
  );
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  return toPickedFile(await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.8 }));
}

/** Both sources open the file chooser. Like some Android galleries, it ignores `maxCount`. */
export const browserPhotoPicker: PhotoPicker = {
  async pickPhotos({ source, maxEdgePx }) {
    const files = await chooseFiles('image/*', source === 'gallery');
    return Promise.all(files.map(file => resizePhoto(file, maxEdgePx)));
  },
};

export const browserDocumentPicker: DocumentPicker = {
  async pickPdf() {
    const [file] = await chooseFiles('application/pdf', false);
    return file ? toPickedFile(file) : null;
  },
};

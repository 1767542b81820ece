import { randomUUID } from 'node:crypto';
import sharp from 'sharp';

export const PDF_CONTENT = Buffer.from('%PDF-1.4\n1 0 obj<</Type/Catalog>>endobj\n%%EOF\n');

/** Returns a sharp instance of one colour; chain an output format. */
export function createImage(width = 64, height = 48, background = '#b45309') {
  return sharp({ create: { width, height, channels: 4, background } });
}

/** Returns the supertest request of `POST /files`. */
export function postFile(member, content, id = randomUUID()) {
  return member
    .post('/files')
    .field('id', id)
    .field('siteId', member.siteId)
    .attach('file', content, 'upload');
}

/** Returns the id of the uploaded file. */
export async function uploadFile(member, content, id?) {
  return (await postFile(member, content, id).expect(201)).body.id;
}

export async function uploadPhoto(member, id?) {
  return uploadFile(member, await createImage().jpeg().toBuffer(), id);
}

export function uploadPhotos(member, photoCount) {
  return Promise.all(Array.from({ length: photoCount }, () => uploadPhoto(member)));
}

export function uploadPdf(member, id?) {
  return uploadFile(member, PDF_CONTENT, id);
}

import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import type { Response } from 'express';
import { z } from 'zod';
import { defineRoute } from '../../http/route.js';
import { idParamsSchema } from '../../http/schemas.js';
import { createObjectLink, openDownloadLink } from './downloadLinks.js';
import { getReadableFile, openFile } from './downloads.js';
import { parseUpload } from './multipart.js';
import {
  fileDamaged,
  fileEmpty,
  filePending,
  fileTooLarge,
  imageTooLarge,
  linkExpired,
  unsupportedFileType,
} from './problems.js';
import {
  downloadLinkSchema,
  fileQuerySchema,
  fileRefSchema,
  uploadFileInputSchema,
} from './schemas.js';
import { files, STORED_MIME_TYPES } from './tables.js';
import { storeUpload } from './uploads.js';

async function sendStream(response: Response, mime: string, stream: Readable): Promise<void> {
  try {
    await pipeline(stream, response.type(mime).set('Cache-Control', 'no-store'));
  } catch (error) {
    // A client that disconnects is not a server error.
    if ((error as NodeJS.ErrnoException).code !== 'ERR_STREAM_PREMATURE_CLOSE') {
      throw error;
    }
  }
}

export const fileRoutes = [
  defineRoute({
    name: 'uploadFile',
    summary: 'Stores a photo or PDF under a client-generated id; a repeat returns the first result',
    method: 'post',
    path: '/files',
    access: 'member',
    parseMultipart: parseUpload,
    body: uploadFileInputSchema,
    status: 201,
    response: fileRefSchema,
    problems: [fileEmpty, fileDamaged, fileTooLarge, imageTooLarge, unsupportedFileType],
    handle: ({ dependencies, caller, body }) =>
      storeUpload(dependencies, caller, body.id, body.file.path),
  }),
  defineRoute({
    name: 'downloadFile',
    summary: "Returns a file's bytes to its owner or an administrator of its site",
    method: 'get',
    path: '/files/{id}',
    access: 'member',
    siteOf: files,
    params: idParamsSchema,
    query: fileQuerySchema,
    status: 200,
    binaryResponseTypes: [...STORED_MIME_TYPES],
    problems: [filePending, unsupportedFileType],
    async handle({ dependencies, caller, params, query, response }) {
      const { mime, stream } = await openFile(dependencies, caller, params.id, query.size);
      await sendStream(response, mime, stream);
    },
  }),
  defineRoute({
    name: 'getFileType',
    summary: "Returns a file's media type, or says that its upload is pending",
    method: 'get',
    path: '/files/{id}/type',
    access: 'member',
    siteOf: files,
    params: idParamsSchema,
    status: 200,
    response: fileRefSchema.pick({ mime: true }),
    problems: [filePending],
    handle: async ({ dependencies, caller, params }) => ({
      mime: (await getReadableFile(dependencies, caller, params.id)).mime,
    }),
  }),
  defineRoute({
    name: 'createFileLink',
    summary: "Returns a short-lived link that opens a file in the phone's viewer",
    method: 'post',
    path: '/files/{id}/links',
    access: 'member',
    siteOf: files,
    params: idParamsSchema,
    status: 201,
    response: downloadLinkSchema,
    problems: [filePending],
    async handle({ dependencies, caller, params }) {
      const { mime, storageKey } = await getReadableFile(dependencies, caller, params.id);
      const fileName = `${params.id}.${mime === 'application/pdf' ? 'pdf' : 'jpg'}`;
      return createObjectLink(dependencies, caller, { storageKey, mime, fileName });
    },
  }),
  defineRoute({
    name: 'followDownloadLink',
    summary: 'Returns the bytes behind a short-lived link',
    method: 'get',
    path: '/downloads/{token}',
    access: 'public',
    params: z.object({ token: z.string() }),
    status: 200,
    binaryResponseTypes: ['*/*'],
    problems: [linkExpired],
    async handle({ dependencies, params, response }) {
      const { mime, fileName, stream } = await openDownloadLink(dependencies, params.token);
      // `attachment` encodes the name; `inline` lets the browser show a PDF without saving it.
      const disposition = String(response.attachment(fileName).get('Content-Disposition'));
      response.set('Content-Disposition', disposition.replace('attachment', 'inline'));
      // helmet's `object-src 'none'` blocks a browser's PDF viewer.
      response.removeHeader('Content-Security-Policy');
      await sendStream(response, mime, stream);
    },
  }),
];

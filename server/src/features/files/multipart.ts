import { rm } from 'node:fs/promises';
import { promisify } from 'node:util';
import type { Request, Response } from 'express';
import multer from 'multer';
import { createFieldError, ProblemError } from '../../http/problem.js';
import { fileTooLarge } from './problems.js';
import { MAX_FILE_BYTES } from './schemas.js';

/** Writes to the temporary directory, so that a slow upload holds no memory. */
const receiveFile = promisify(
  multer({
    storage: multer.diskStorage({}),
    defParamCharset: 'utf8',
    limits: { fileSize: MAX_FILE_BYTES, files: 1, fields: 2, fieldSize: 100 },
  }).single('file'),
);

function toUploadError(error: unknown): unknown {
  if (error instanceof multer.MulterError && error.code === 'LIMIT_FILE_SIZE') {
    return new ProblemError(fileTooLarge);
  }
  // A file system error is the server's fault, and a 500 makes the phone retry.
  const isSystemError = error instanceof Error && 'syscall' in error;
  return isSystemError
    ? error
    : createFieldError('body', 'Expected multipart form data with id, siteId and file');
}

/** Fills `request.body` with the fields and `file`, which is deleted when the response closes. */
export async function parseUpload(request: Request, response: Response): Promise<void> {
  const responseClosed = new Promise(resolve => response.once('close', resolve));
  try {
    await receiveFile(request, response);
  } catch (error) {
    throw toUploadError(error);
  }
  const { file } = request;
  request.body = { ...request.body, file };
  if (file) {
    void Promise.allSettled([responseClosed.then(() => rm(file.path, { force: true }))]);
  }
}

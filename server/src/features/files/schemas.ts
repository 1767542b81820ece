import { z } from 'zod';
import { idSchema, instantSchema } from '../../http/schemas.js';
import { STORED_MIME_TYPES } from './tables.js';

export const MAX_FILE_BYTES = 10 * 1024 * 1024;
export const MAX_PHOTO_COUNT = 5;

export function createPhotoIdsSchema(minCount: number): z.ZodArray<typeof idSchema> {
  return z
    .array(idSchema)
    .min(minCount)
    .max(MAX_PHOTO_COUNT)
    .refine(ids => new Set(ids).size === ids.length, 'Expected distinct file ids');
}

export const uploadFileInputSchema = z
  .object({
    id: idSchema,
    siteId: idSchema,
    file: z.custom<Express.Multer.File>(Boolean).meta({ type: 'string', format: 'binary' }),
  })
  .meta({ id: 'UploadFileInput' });

export const fileRefSchema = z
  .object({
    id: z.uuid(),
    path: z.string(),
    mime: z.enum(STORED_MIME_TYPES),
    size: z.int(),
    uploadedAt: instantSchema,
  })
  .meta({ id: 'FileRef' });
export type FileRef = z.infer<typeof fileRefSchema>;

export const fileQuerySchema = z.object({ size: z.enum(['full', 'thumbnail']).optional() });
export type FileSize = z.infer<typeof fileQuerySchema>['size'];

export const downloadLinkSchema = z.object({ path: z.string() }).meta({ id: 'DownloadLink' });
export type DownloadLink = z.infer<typeof downloadLinkSchema>;

import { z } from 'zod';
import { createTextSchema, dateSchema, idSchema } from '../../http/schemas.js';

/** `userId` defaults to the caller. An administrator can name a member who has no phone. */
export const holderSchema = z.object({ siteId: idSchema, userId: idSchema.optional() });

export const saveCertificateInputSchema = holderSchema
  .extend({ fileId: idSchema })
  .meta({ id: 'SaveCertificateInput' });

export const saveLicenseInputSchema = holderSchema
  .extend({ fileId: idSchema, licenseNo: createTextSchema(1, 40), licenseExpiry: dateSchema })
  .meta({ id: 'SaveLicenseInput' });

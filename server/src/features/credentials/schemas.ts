import { z } from 'zod';
import { createTextSchema, dateSchema, idSchema } from '../../http/schemas.js';

export const saveCertificateInputSchema = z
  .object({ siteId: idSchema, fileId: idSchema })
  .meta({ id: 'SaveCertificateInput' });

export const saveLicenseInputSchema = z
  .object({
    siteId: idSchema,
    fileId: idSchema,
    licenseNo: createTextSchema(1, 40),
    licenseExpiry: dateSchema,
  })
  .meta({ id: 'SaveLicenseInput' });

import { z } from 'zod';
import { documentSectionSchema, riskRowSchema } from '../webDocuments/index.js';

/** What a document copied from its daily work and from the companion web system. */
export const documentCopySchema = z
  .object({
    workType: z.string().nullable(),
    detailType: z.string().nullable(),
    /** The web documents that were copied, each with its version at that time. */
    sources: z.array(
      z.object({
        id: z.uuid(),
        kind: z.enum(['workPlan', 'riskAssessment']),
        title: z.string(),
        version: z.int(),
      }),
    ),
    trainingContent: z.string(),
    sections: z.array(documentSectionSchema),
    riskRows: z.array(riskRowSchema),
  })
  .meta({ id: 'DocumentCopy' });
export type DocumentCopy = z.output<typeof documentCopySchema>;

/** One answer to field 9 of the ministry form: whether a hazard's control is in place. */
export const controlCheckSchema = z
  .object({ riskRowId: z.string(), isApplied: z.boolean(), action: z.string() })
  .meta({ id: 'ControlCheck' });
export type ControlCheck = z.output<typeof controlCheckSchema>;

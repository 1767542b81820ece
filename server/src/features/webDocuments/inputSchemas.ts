import { z } from 'zod';
import { createTextSchema, dateSchema } from '../../http/schemas.js';
import { documentIdSchema } from './documentId.js';
import { WEB_DOCUMENT_KINDS } from './tables.js';

/** The limit of a request body, which an imported file does not pass through. */
const MAX_DOCUMENT_BYTES = 1024 * 1024;
const MAX_SECTION_COUNT = 100;
const MAX_RISK_ROW_COUNT = 500;

function createMultilineSchema(minLength: number, maxLength: number): z.ZodString {
  return createTextSchema(minLength, maxLength).overwrite(text => text.replace(/\r\n?/g, '\n'));
}

export function rejectDuplicateIds(items: { id: string }[], context: z.RefinementCtx): void {
  const seenIds = new Set<string>();
  items.forEach(({ id }, index) => {
    if (seenIds.has(id)) {
      context.addIssue({ code: 'custom', path: [index, 'id'], message: 'Expected a unique id' });
    }
    seenIds.add(id);
  });
}

const sectionSchema = z.object({
  heading: createTextSchema(0, 200),
  body: createMultilineSchema(0, 20_000),
});

const riskRowSchema = z.object({
  id: createTextSchema(1, 100),
  hazard: createMultilineSchema(1, 1000),
  level: z.int().min(1).max(5),
  control: createMultilineSchema(0, 5000),
});

export const webDocumentInputSchema = z
  .object({
    id: documentIdSchema.optional(),
    kind: z.enum(WEB_DOCUMENT_KINDS),
    date: dateSchema,
    validUntil: dateSchema.nullish(),
    title: createTextSchema(1, 200),
    sections: z.array(sectionSchema).max(MAX_SECTION_COUNT),
    riskRows: z.array(riskRowSchema).max(MAX_RISK_ROW_COUNT).superRefine(rejectDuplicateIds),
    trainingContent: createMultilineSchema(0, 20_000).nullish(),
    linkedWorkPlanId: documentIdSchema.nullish(),
  })
  .refine(({ date, validUntil }) => !validUntil || validUntil >= date, {
    path: ['validUntil'],
    error: 'Expected validUntil on or after date',
  })
  .refine(
    document => Buffer.byteLength(JSON.stringify(document)) <= MAX_DOCUMENT_BYTES,
    'Expected a document of at most 1 MB',
  )
  .meta({ id: 'WebDocumentInput' });

export const identifiedDocumentSchema = webDocumentInputSchema.safeExtend({ id: documentIdSchema });
export type WebDocumentInput = z.output<typeof identifiedDocumentSchema>;

export const documentParamsSchema = z.object({ id: documentIdSchema });

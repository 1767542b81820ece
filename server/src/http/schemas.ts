import { z } from 'zod';
import { invalidInput, ProblemError } from './problem.js';

const MIN_YEAR = 2000;
const MAX_YEAR = 2199;

function hasSupportedYear(isoText: string): boolean {
  const year = Number(isoText.slice(0, 4));
  return year >= MIN_YEAR && year <= MAX_YEAR;
}

/** Lowercase, because ids are compared and hashed as text. */
export const idSchema = z.uuid().toLowerCase();
export const dateSchema = z.iso
  .date()
  .refine(hasSupportedYear, `Expected a year from ${MIN_YEAR} to ${MAX_YEAR}`);
/** Any year from 1970, because a phone with a reset clock must still be able to send records. */
export const instantSchema = z.iso
  .datetime({ offset: true })
  .regex(/^(19[6-9]|2\d\d)/, 'Expected a year from 1970 to 2999')
  .meta({ pattern: undefined });

export const idParamsSchema = z.object({ id: idSchema });
export const siteQuerySchema = z.object({ siteId: idSchema });
export const siteDateQuerySchema = siteQuerySchema.extend({ date: dateSchema });

/** Text that a user typed: trimmed, NFC-normalized, and counted in code points. */
export function createTextSchema(minLength: number, maxLength: number): z.ZodString {
  return z
    .string()
    .normalize('NFC')
    .trim()
    .refine(
      text => text.isWellFormed() && !text.includes('\0'),
      'Expected text without NUL or lone surrogates',
    )
    .refine(text => {
      const { length } = [...text];
      return length >= minLength && length <= maxLength;
    }, `Expected ${minLength} to ${maxLength} characters`)
    .meta({ minLength, maxLength });
}

/** Converts full-width characters, and removes spaces, dashes and invisible format characters. */
export function normalizeTypedCode(text: string): string {
  return text.normalize('NFKC').replaceAll(/[\s\p{Dash}\p{Format}]/gu, '');
}

export function createListSchema<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item> }> {
  return z.object({ items: z.array(item) });
}

const MAX_REPORTED_FIELD_COUNT = 20;

/** Throws `invalid_input` with the path of each invalid field; `source` names the whole value. */
export function parseInput<Output>(
  schema: z.ZodType<Output>,
  input: unknown,
  source: string,
): Output {
  const result = schema.safeParse(input);
  if (!result.success) {
    const fields = result.error.issues
      .slice(0, MAX_REPORTED_FIELD_COUNT)
      .map(issue => ({ path: issue.path.join('.') || source, message: issue.message }));
    throw new ProblemError(invalidInput, { fields });
  }
  return result.data;
}

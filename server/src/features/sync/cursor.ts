import { z } from 'zod';
import { dateSchema } from '../../http/schemas.js';
import { defineProblem, ProblemError } from '../../http/problem.js';

export const cursorExpired = defineProblem(410, 'cursor_expired', 'Sync again without a cursor');

const cursorSchema = z.object({
  epoch: z.uuid(),
  accessVersion: z.int(),
  version: z.int(),
  /** The last row delivered, when a page ended inside `version`. */
  lastRow: z.object({ type: z.string().regex(/^\w+$/), id: z.uuid() }).optional(),
  /** Present until the last page of a first sync: the site's version and date at its start. */
  snapshot: z.object({ version: z.int(), firstDate: dateSchema }).optional(),
});

export type Cursor = z.infer<typeof cursorSchema>;

export function encodeCursor(cursor: Cursor): string {
  return Buffer.from(JSON.stringify(cursor)).toString('base64url');
}

export function decodeCursor(text: string): Cursor {
  try {
    return cursorSchema.parse(JSON.parse(Buffer.from(text, 'base64url').toString()));
  } catch {
    throw new ProblemError(cursorExpired);
  }
}

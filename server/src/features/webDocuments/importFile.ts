import { readFile } from 'node:fs/promises';
import { z } from 'zod';
import { StartupError } from '../../startupError.js';
import {
  identifiedDocumentSchema,
  rejectDuplicateIds,
  type WebDocumentInput,
} from './inputSchemas.js';

const MAX_REPORTED_ERROR_COUNT = 20;

const importFileSchema = z.array(identifiedDocumentSchema).superRefine(rejectDuplicateIds);
const labelSchema = z.object({ id: z.string() });

async function readJsonFile(filePath: string): Promise<unknown> {
  try {
    // The decoder drops a byte order mark. `fatal` rejects other encodings, such as CP949.
    return JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(await readFile(filePath)));
  } catch (error) {
    throw new StartupError(`Cannot read ${filePath} as JSON in UTF-8: ${(error as Error).message}`);
  }
}

function describeIssue({ path, message }: z.core.$ZodIssue, entries: unknown[]): string {
  const [index, ...fieldPath] = path;
  const id = labelSchema.safeParse(entries[Number(index)]).data?.id;
  const document = `Document ${Number(index) + 1}${id ? ` (id ${id})` : ''}`;
  const field = fieldPath.length > 0 ? `, field ${z.core.toDotPath(fieldPath)}` : '';
  return `${document}${field}: ${message}`;
}

/** Reads one document or an array of documents. The error names each invalid document and field. */
export async function readImportFile(filePath: string): Promise<WebDocumentInput[]> {
  const entries = [await readJsonFile(filePath)].flat();
  const { data, error } = importFileSchema.safeParse(entries);
  if (error) {
    const lines = error.issues
      .slice(0, MAX_REPORTED_ERROR_COUNT)
      .map(issue => describeIssue(issue, entries));
    const summary = `Nothing was imported. Errors in ${filePath}: ${error.issues.length}`;
    throw new StartupError([summary, ...lines].join('\n'));
  }
  return data;
}

import { computeSha256 } from '../../utils/secrets.js';
import type { SignedDocumentRow } from './tables.js';

/** Everything that a signer reads. Changing this list invalidates every stored hash. */
const CONTENT_FIELDS = [
  'kind',
  'date',
  'copy',
  'title',
  'description',
  'location',
  'startsAt',
  'endsAt',
  'leaderId',
  'leaderName',
  'leaderOrganization',
  'leaderPosition',
  'keyRiskRowId',
  'controlChecks',
  'inspectionResult',
  'notes',
  'photoIds',
] as const;

function sortObjectKeys(_key: string, value: unknown): unknown {
  if (value === null || typeof value !== 'object' || Array.isArray(value)) {
    return value;
  }
  return Object.fromEntries(
    Object.entries(value).sort(([left], [right]) => (left < right ? -1 : 1)),
  );
}

/** Hashes the content as JSON with sorted keys, so that the stored row reproduces the hash. */
export function computeContentSha256(document: SignedDocumentRow): string {
  const content = Object.fromEntries(CONTENT_FIELDS.map(field => [field, document[field]]));
  return computeSha256(JSON.stringify(content, sortObjectKeys));
}

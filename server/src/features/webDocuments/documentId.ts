import { createTextSchema, idSchema } from '../../http/schemas.js';
import { computeSha256 } from '../../utils/secrets.js';

/** Record ids are UUIDs. Any other id maps to a name-based UUID (RFC 9562, version 8). */
function convertToUuid(externalId: string): string {
  return (
    idSchema.safeParse(externalId).data ??
    computeSha256(externalId).replace(/^(.{8})(.{4}).(.{3}).(.{3})(.{12}).*/, '$1-$2-8$3-8$4-$5')
  );
}

/** Parses a document id of the companion web system, such as `WP-2027-014`, to its record id. */
export const documentIdSchema = createTextSchema(1, 200).overwrite(convertToUuid);

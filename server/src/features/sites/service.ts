import type { Queryable } from '../../database/connection.js';
import { getFirstRow } from '../../database/rows.js';
import { siteCounters } from '../../records/tables.js';
import { computeSha256, generateSecret } from '../../utils/secrets.js';
import { insertDefaultLists } from '../lists/index.js';
import { sites } from './tables.js';

export interface NewSite {
  name: string;
  integrationKey: string;
  now: Date;
}

/** Returns the new site's id. Its first rows have version 1. */
export function createSite(
  database: Queryable,
  { name, integrationKey, now }: NewSite,
): Promise<string> {
  return database.transaction(async transaction => {
    const { id } = getFirstRow(
      await transaction
        .insert(sites)
        .values({
          name,
          qrSecret: generateSecret(),
          integrationKeyHash: computeSha256(integrationKey),
          createdAt: now,
        })
        .returning({ id: sites.id }),
    );
    await transaction.insert(siteCounters).values({ siteId: id, version: 1 });
    await insertDefaultLists(transaction, id, 1);
    return id;
  });
}

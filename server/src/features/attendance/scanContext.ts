import { sql } from 'drizzle-orm';
import { defineBatchedQuery } from '../../database/batchedQuery.js';
import type { Member } from '../../records/member.js';
import { sites } from '../sites/tables.js';
import type { QrKey } from './qrPayloads.js';
import { refusedScans } from './tables.js';

/** `Pick` makes it a type with an implicit index signature, which `execute` requires of a row. */
export type ScanContext = Pick<QrKey, keyof QrKey> & { hasOpenRefusals: boolean };

/** One query, so that an ordinary check-in needs only this and its insert. */
export const getScanContext = defineBatchedQuery<Member, ScanContext>(
  async (transaction, workers) => {
    const { rows } = await transaction.execute<ScanContext>(sql`
    select ${sites.id} as "siteId", ${sites.qrSecret} as "qrSecret", exists (
      select from ${refusedScans}
      where ${refusedScans.siteId} = worker.site_id and ${refusedScans.userId} = worker.user_id
        and ${refusedScans.status} = 'open'
    ) as "hasOpenRefusals"
    from unnest(
      ${sql.param(workers.map(worker => worker.siteId))}::uuid[],
      ${sql.param(workers.map(worker => worker.userId))}::uuid[]
    ) with ordinality worker (site_id, user_id, index)
    join ${sites} on ${sites.id} = worker.site_id
    order by worker.index`);
    return rows;
  },
);

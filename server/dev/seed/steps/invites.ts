import { invites } from '../../../src/features/invites/tables.js';
import { runSiteWrite } from '../../../src/records/siteWrite.js';
import { addMilliseconds, DAY_MS } from '../../../src/utils/siteTime.js';
import type { SeedContext } from '../context.js';

/** Longer than a real code's lifetime, because a dev database is seeded only once. */
const SEED_INVITE_LIFETIME_MS = 360 * DAY_MS;

export async function seedInvites(context: SeedContext): Promise<void> {
  const codesBySite = [
    { site: context.busySite, code: 'WRK234' },
    { site: context.emptySite, code: 'WRK567' },
  ];
  for (const { site, code } of codesBySite) {
    await runSiteWrite(context.dependencies, site.siteId, ({ transaction, siteId, version, now }) =>
      transaction.insert(invites).values({
        siteId,
        version,
        code,
        role: 'worker',
        useCount: site.workers.length,
        createdAt: now,
        expiresAt: addMilliseconds(now, SEED_INVITE_LIFETIME_MS),
      }),
    );
  }
}

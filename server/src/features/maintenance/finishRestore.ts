import { sql } from 'drizzle-orm';
import type { Command } from '../../command.js';
import { siteCounters } from '../../records/tables.js';

/**
 * A restore rewinds each site's version, so a phone's cursor would skip the versions that are
 * then used again. A new epoch makes the feed refuse that cursor.
 */
export const finishRestoreCommand: Command = {
  usage: 'finish-restore',
  description:
    'Makes every phone reload its cache. Run it after a restore, before the server starts.',
  async run({ database }) {
    const counters = await database
      .update(siteCounters)
      .set({ epoch: sql`gen_random_uuid()` })
      .returning({ siteId: siteCounters.siteId });
    return `Sites whose phones will reload their cache: ${counters.length}`;
  },
};

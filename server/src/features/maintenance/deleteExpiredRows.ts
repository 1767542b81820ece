import { lte } from 'drizzle-orm';
import { rateLimits } from '../../http/tables.js';
import type { Job } from '../../jobs/job.js';
import { addMilliseconds, HOUR_MS } from '../../utils/siteTime.js';
import { sessions, verificationCodes } from '../auth/tables.js';

/** A code expires in minutes, but its row counts towards the hourly limit of sends. */
const CODE_RETENTION_MS = HOUR_MS;

export const deleteExpiredRowsJob: Job = {
  name: 'deleteExpiredRows',
  schedule: '17 * * * *',
  async run({ database, clock, pushGateway }) {
    const now = clock.now();
    await database
      .delete(verificationCodes)
      .where(lte(verificationCodes.sentAt, addMilliseconds(now, -CODE_RETENTION_MS)));
    await database.delete(rateLimits).where(lte(rateLimits.expire, now.getTime()));
    const expiredSessions = await database
      .delete(sessions)
      .where(lte(sessions.expiresAt, now))
      .returning({ userId: sessions.userId });
    // Closes the sockets that those sessions still hold.
    await pushGateway.notify(
      expiredSessions.map(session => session.userId),
      { type: 'accessChanged' },
    );
  },
};

import type { Logger } from 'pino';
import type { Queryable } from '../database/connection.js';
import { listMemberUserIds } from '../features/members/index.js';
import type { PushGateway } from '../gateways/pushGateway.js';

const COALESCING_DELAY_MS = 100;

/** Who may see a change, in addition to the site's administrators. */
export interface Audience {
  includesEveryMember: boolean;
  userIds: Set<string>;
}

export interface ChangeAnnouncer {
  announceChange(siteId: string, audience: Audience): void;
  /** Sends the pending invalidations at once. Call it before closing the database. */
  flushInvalidations(): Promise<void>;
}

/** Sends at most one invalidation per site and user in each `COALESCING_DELAY_MS`. */
export function createChangeAnnouncer(
  database: Queryable,
  pushGateway: PushGateway,
  logger: Logger,
): ChangeAnnouncer {
  const pendingBySiteId = new Map<string, { audience: Audience; timer: NodeJS.Timeout }>();

  async function sendInvalidation(siteId: string, audience: Audience): Promise<void> {
    clearTimeout(pendingBySiteId.get(siteId)?.timer);
    pendingBySiteId.delete(siteId);
    try {
      const role = audience.includesEveryMember ? undefined : 'admin';
      const memberUserIds = await listMemberUserIds(database, siteId, role);
      const userIds = [...new Set([...memberUserIds, ...audience.userIds])];
      await pushGateway.notify(userIds, { type: 'invalidation', siteId });
    } catch (error) {
      logger.warn({ error, siteId }, 'Invalidation was not sent');
    }
  }

  return {
    announceChange(siteId, audience) {
      const pending = pendingBySiteId.get(siteId);
      if (pending) {
        pending.audience.includesEveryMember ||= audience.includesEveryMember;
        audience.userIds.forEach(userId => pending.audience.userIds.add(userId));
        return;
      }
      const timer = setTimeout(() => sendInvalidation(siteId, audience), COALESCING_DELAY_MS);
      pendingBySiteId.set(siteId, { audience, timer });
    },
    async flushInvalidations() {
      await Promise.all(
        [...pendingBySiteId].map(([siteId, { audience }]) => sendInvalidation(siteId, audience)),
      );
    },
  };
}

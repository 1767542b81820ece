import { runSiteWrite, type SiteWrite, type WriteDependencies } from './siteWrite.js';

/** Bounds how long one group holds the site's counter, which a stop-work request waits for. */
const MAX_GROUP_SIZE = 100;

interface PendingWrite {
  userId: string;
  callback(write: SiteWrite): Promise<unknown>;
  resolve(result: unknown): void;
  reject(error: unknown): void;
}

export type RunGroupedWrite = <Result>(
  dependencies: WriteDependencies,
  actor: { siteId: string; userId: string },
  callback: (write: SiteWrite) => Promise<Result>,
) => Promise<Result>;

/** A failure rolls the group back; the failed writes then run alone, and the others together. */
async function commitGroup(
  dependencies: WriteDependencies,
  siteId: string,
  group: PendingWrite[],
): Promise<void> {
  let failedWrites = group;
  try {
    const results = await runSiteWrite(dependencies, siteId, async write => {
      const promises = group.map(pending => pending.callback(write));
      // Every callback must finish before a rollback releases the connection.
      const settled = await Promise.allSettled(promises);
      const rejectedWrites = group.filter(
        (_pending, index) => settled[index]?.status === 'rejected',
      );
      failedWrites = rejectedWrites.length > 0 ? rejectedWrites : group;
      return Promise.all(promises);
    });
    group.forEach((pending, index) => pending.resolve(results[index]));
  } catch (error) {
    if (group.length === 1) {
      group[0]?.reject(error);
      return;
    }
    const otherWrites = group.filter(pending => !failedWrites.includes(pending));
    const retryGroups = [otherWrites, ...failedWrites.map(pending => [pending])];
    for (const retryGroup of retryGroups.filter(writes => writes.length > 0)) {
      await commitGroup(dependencies, siteId, retryGroup);
    }
  }
}

/** Removes the next group from `queue`. A user's second write waits for a later group. */
function takeGroup(queue: Set<PendingWrite>): PendingWrite[] {
  const writesByUserId = new Map<string, PendingWrite>();
  for (const pending of queue) {
    if (writesByUserId.size < MAX_GROUP_SIZE && !writesByUserId.has(pending.userId)) {
      writesByUserId.set(pending.userId, pending);
      queue.delete(pending);
    }
  }
  return [...writesByUserId.values()];
}

/**
 * Like `runSiteWrite`, but the writes that arrive during a site's transaction share the next one,
 * with one version and one commit. A lone write waits for nothing. Callbacks run concurrently and
 * may run twice, so each must touch only its own user's rows.
 */
export function createGroupCommitter(): RunGroupedWrite {
  const queuesBySiteId = new Map<string, Set<PendingWrite>>();

  async function drainQueue(
    dependencies: WriteDependencies,
    siteId: string,
    queue: Set<PendingWrite>,
  ): Promise<void> {
    queuesBySiteId.set(siteId, queue);
    while (queue.size > 0) {
      await commitGroup(dependencies, siteId, takeGroup(queue));
    }
    queuesBySiteId.delete(siteId);
  }

  return (dependencies, { siteId, userId }, callback) =>
    new Promise((resolve, reject) => {
      const pending: PendingWrite = { userId, callback, resolve, reject };
      const queue = queuesBySiteId.get(siteId);
      if (queue) {
        queue.add(pending);
      } else {
        void drainQueue(dependencies, siteId, new Set([pending]));
      }
    });
}

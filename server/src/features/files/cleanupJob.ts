import { and, isNull, lt } from 'drizzle-orm';
import type { Job } from '../../jobs/job.js';
import { addMilliseconds, DAY_MS } from '../../utils/siteTime.js';
import { deleteLinkedObjects } from './downloadLinks.js';
import { enqueueObjectDeletion } from './objects.js';
import { downloadLinks, files } from './tables.js';

const UNCLAIMED_LIFETIME_MS = 30 * DAY_MS;

/** Deletes expired download links, and uploads that nothing has named for 30 days. */
export const cleanupJob: Job = {
  name: 'deleteExpiredFiles',
  schedule: '17 * * * *',
  run: ({ database, clock }) =>
    database.transaction(async transaction => {
      const now = clock.now();
      const cutoff = addMilliseconds(now, -UNCLAIMED_LIFETIME_MS);
      const deletedFiles = await transaction
        .delete(files)
        .where(and(isNull(files.usage), lt(files.uploadedAt, cutoff)))
        .returning({ storageKey: files.storageKey });
      const deletedLinks = await transaction
        .delete(downloadLinks)
        .where(lt(downloadLinks.expiresAt, now))
        .returning({ storageKey: downloadLinks.storageKey, ownsObject: downloadLinks.ownsObject });
      await deleteLinkedObjects(transaction, deletedFiles);
      await enqueueObjectDeletion(
        transaction,
        deletedLinks.filter(link => link.ownsObject),
      );
    }),
};

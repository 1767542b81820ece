import type { Queryable } from '../../database/connection.js';
import { enqueueJobs, type Job } from '../../jobs/job.js';

export function getThumbnailKey(storageKey: string): string {
  return `${storageKey}.thumbnail`;
}

export const deleteObjectJob: Job<{ storageKey: string }> = {
  name: 'deleteStoredObject',
  async run({ fileStorage }, { storageKey }) {
    await fileStorage.deleteObject(storageKey);
    await fileStorage.deleteObject(getThumbnailKey(storageKey));
  },
};

/** Deletes the objects of `rows` in a job, so that a rollback keeps them and a failure is retried. */
export async function enqueueObjectDeletion(
  database: Queryable,
  rows: { storageKey: string | null }[],
): Promise<void> {
  const payloads = rows.flatMap(({ storageKey }) => (storageKey ? [{ storageKey }] : []));
  await enqueueJobs(database, deleteObjectJob, payloads);
}

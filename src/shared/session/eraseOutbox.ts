import { openTable } from '../database/databases';
import type { Device } from '../device/device';
import type { QueuedWrite } from '../sync/queuedWrite';

/** Erases the queued writes, their files and the drafts of a user who can never sign in again. */
export async function eraseOutbox(device: Device, userId: string): Promise<void> {
  const writes = await openTable<QueuedWrite>(device, 'outbox', 'queued_writes', userId);
  const drafts = await openTable<unknown>(device, 'outbox', 'drafts', userId);
  const files = writes.getEntries().flatMap(([, write]) => write.files);
  for (const table of [writes, drafts]) {
    await table.applyChanges(() => table.getEntries().map(([key]) => [key, null]));
  }
  await Promise.allSettled(files.map(file => device.fileStore.deleteFile(file.name)));
}

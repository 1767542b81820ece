import { openTable } from '../database/databases';
import type { Device } from '../device/device';
import type { QueuedWrite } from '../sync/queuedWrite';

/** Each form has its own draft shape, so `LocalFile`s are found by their fields, at any depth. */
function listFileNames(value: unknown): string[] {
  if (typeof value !== 'object' || value === null) {
    return [];
  }
  return 'mime' in value && 'name' in value
    ? [String(value.name)]
    : Object.values(value).flatMap(listFileNames);
}

/** Erases the queued writes, drafts and files of a user who can never sign in again. */
export async function eraseOutbox(device: Device, userId: string): Promise<void> {
  const writes = await openTable<QueuedWrite>(device, 'outbox', 'queued_writes', userId);
  const drafts = await openTable<unknown>(device, 'outbox', 'drafts', userId);
  const fileNames = listFileNames([writes.getEntries(), drafts.getEntries()]);
  for (const table of [writes, drafts]) {
    await table.applyChanges(() => table.getEntries().map(([key]) => [key, null]));
  }
  await Promise.allSettled(fileNames.map(name => device.fileStore.deleteFile(name)));
}

import { useDevice } from '../../../shared/device/DeviceContext';
import type { LocalFile } from '../../../shared/device/files';
import { useUserServices } from '../../../shared/session/SessionContext';

/** Returns a function that deletes a draft's files from the phone, except those in the queue. */
export function useDiscardFiles(): (files: readonly LocalFile[]) => void {
  const { fileStore } = useDevice();
  const { queue } = useUserServices();
  return files => {
    const queuedIds = queue.writes.getValue().flatMap(write => write.files.map(file => file.id));
    const unusedFiles = files.filter(file => !queuedIds.includes(file.id));
    // A file that cannot be deleted only occupies storage.
    void Promise.allSettled(unusedFiles.map(file => fileStore.deleteFile(file.name)));
  };
}

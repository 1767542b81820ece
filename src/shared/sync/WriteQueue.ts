import type { ApiClient, RequestInput } from '../api/apiClient';
import { getErrorCode } from '../api/ApiError';
import type { Changes, JsonTable } from '../database/JsonTable';
import type { Clock } from '../device/device';
import type { FileStore } from '../device/files';
import { getBackoffDelayMs } from '../utils/backoff';
import { sortBy } from '../utils/collections';
import { createId } from '../utils/ids';
import { Store } from '../utils/store';
import {
  getRemainingFiles,
  isRefusal,
  isUploadNext,
  type QueuedPath,
  type QueuedWrite,
  type WriteOptions,
  type WriteOutcome,
} from './queuedWrite';
import { toCacheEntry, type RecordCache } from './RecordCache';
import { getStepKind, selectReadyWrites, type StepKind } from './selectReadyWrites';
import { sendRecord, uploadNextFile } from './writeSteps';

interface WriteQueueOptions {
  api: ApiClient;
  cache: RecordCache;
  table: JsonTable<QueuedWrite>;
  fileStore: FileStore;
  clock: Clock;
}

export type NewWrite<Path extends QueuedPath> = RequestInput<'post', Path> &
  WriteOptions & {
    /** A write that this one supersedes. It takes that write's position, in one transaction. */
    replacesId?: string;
  };

export interface EnqueuedWrite {
  id: string;
  /** Resolves with the first attempt's result, or as `pending` after `timeoutMs`. */
  waitForOutcome(timeoutMs: number): Promise<WriteOutcome>;
}

/** The durable queue of one user's writes. */
export class WriteQueue {
  readonly writes = new Store<readonly QueuedWrite[]>([]);
  private readonly activeSteps = new Map<string, StepKind>();
  private readonly failureCounts = new Map<string, number>();
  private readonly backoffTimers = new Map<string, ReturnType<typeof setTimeout>>();
  private readonly outcomeListeners = new Map<string, (outcome: WriteOutcome) => void>();
  private isStopped = false;

  constructor(private readonly options: WriteQueueOptions) {
    this.publishWrites();
  }

  /** Resolves once the write is stored on the phone. */
  async enqueue<Path extends QueuedPath>(
    siteId: string,
    path: Path,
    newWrite: NewWrite<Path>,
  ): Promise<EnqueuedWrite> {
    const { replacesId, files = [], ...fields } = newWrite;
    const id = createId();
    const createdAt = this.options.clock.now().toISOString();
    const outcome = new Promise<WriteOutcome>(resolve => this.outcomeListeners.set(id, resolve));
    await this.replaceWrite(replacesId, () => {
      const writes = this.readWrites();
      const sequenceNumber =
        writes.find(write => write.id === replacesId)?.sequenceNumber ??
        Math.max(0, ...writes.map(write => write.sequenceNumber)) + 1;
      return { ...fields, id, siteId, path, files, uploadedFileIds: [], sequenceNumber, createdAt };
    });
    // A new write is a reason to try the earlier ones too: it may be waiting behind them.
    this.retryNow();
    return {
      id,
      waitForOutcome: timeoutMs =>
        new Promise(resolve => {
          const timer = setTimeout(() => resolve({ status: 'pending' }), timeoutMs);
          outcome.then(resolve).finally(() => clearTimeout(timer));
        }),
    };
  }

  /** Sends a refused write again, unchanged, under a new key. */
  async resendWrite(id: string): Promise<void> {
    const write = this.options.table.getValue(id);
    if (write?.refusalCode) {
      await this.updateWrite(id, {
        ...write,
        id: createId(),
        refusalCode: undefined,
        hasReuploadedFiles: false,
      });
      this.startReadySteps();
    }
  }

  /** Discards a refused write and its files. */
  async dismissWrite(id: string): Promise<void> {
    if (this.options.table.getValue(id)?.refusalCode) {
      await this.replaceWrite(id);
    }
  }

  /** Tries every pending write without waiting for its backoff. */
  retryNow(): void {
    this.clearBackoffTimers();
    this.startReadySteps();
  }

  /** Stored writes stay for the user's next sign-in. */
  stop(): void {
    this.isStopped = true;
    this.clearBackoffTimers();
  }

  private startReadySteps(): void {
    if (this.isStopped) {
      return;
    }
    for (const write of selectReadyWrites(this.writes.getValue(), this.activeSteps, id =>
      this.backoffTimers.has(id),
    )) {
      this.activeSteps.set(write.id, getStepKind(write));
      this.runStep(write)
        .catch((error: unknown) => this.handleFailure(write, error))
        .catch(() => this.startBackoff(write))
        .finally(() => {
          this.activeSteps.delete(write.id);
          this.startReadySteps();
        });
    }
  }

  private async runStep(write: QueuedWrite): Promise<void> {
    const { api, cache, fileStore } = this.options;
    if (isUploadNext(write)) {
      const fileId = await uploadNextFile(api, fileStore, write);
      await this.saveProgress({ ...write, uploadedFileIds: [...write.uploadedFileIds, fileId] });
      return;
    }
    const record = await sendRecord(api, write);
    // After a sign-out the cache must stay empty; the write is replayed at the next sign-in.
    if (!this.isStopped) {
      await cache.mergeEntries([toCacheEntry(write.recordType, record)]);
      await this.saveProgress({ ...write, isRecordAccepted: true });
      this.reportOutcome(write, { status: 'accepted', record });
    }
  }

  private async handleFailure(write: QueuedWrite, error: unknown): Promise<void> {
    const code: string = getErrorCode(error);
    if (code === 'file_not_found' && write.files.length > 0 && !write.hasReuploadedFiles) {
      await this.saveProgress({ ...write, uploadedFileIds: [], hasReuploadedFiles: true });
    } else if (isRefusal(error)) {
      await this.saveProgress({ ...write, refusalCode: error.code });
      this.reportOutcome(write, { status: 'refused', code: error.code });
    } else {
      this.startBackoff(write);
    }
  }

  private startBackoff(write: QueuedWrite): void {
    this.reportOutcome(write, { status: 'pending' });
    if (this.isStopped) {
      return;
    }
    const failureCount = (this.failureCounts.get(write.id) ?? 0) + 1;
    this.failureCounts.set(write.id, failureCount);
    const timer = setTimeout(() => {
      this.backoffTimers.delete(write.id);
      this.startReadySteps();
    }, getBackoffDelayMs(failureCount));
    this.backoffTimers.set(write.id, timer);
  }

  private clearBackoffTimers(): void {
    this.backoffTimers.forEach(timer => clearTimeout(timer));
    this.backoffTimers.clear();
  }

  private reportOutcome({ id }: QueuedWrite, outcome: WriteOutcome): void {
    this.outcomeListeners.get(id)?.(outcome);
    this.outcomeListeners.delete(id);
  }

  private async saveProgress(write: QueuedWrite): Promise<void> {
    if (this.isStopped) {
      return;
    }
    const isComplete = write.isRecordAccepted && getRemainingFiles(write).length === 0;
    this.failureCounts.delete(write.id);
    await this.updateWrite(write.id, isComplete ? undefined : write);
  }

  /** Stores nothing if `id` was superseded or resent meanwhile, which would queue it twice. */
  private updateWrite(id: string, write?: QueuedWrite): Promise<void> {
    return this.replaceWrite(id, () => this.options.table.getValue(id) && write);
  }

  /** Removes `oldId` and stores the new write in one transaction, then deletes unused files. */
  private async replaceWrite(
    oldId: string | undefined,
    createWrite?: () => QueuedWrite | undefined,
  ): Promise<void> {
    const { table, fileStore } = this.options;
    const oldFiles = (oldId && table.getValue(oldId)?.files) || [];
    await table.applyChanges(() => {
      const changes: Changes<QueuedWrite> = oldId ? [[oldId, null]] : [];
      const write = createWrite?.();
      return write ? [...changes, [write.id, write]] : changes;
    });
    this.publishWrites();
    const usedNames = new Set(
      this.writes.getValue().flatMap(write => write.files.map(file => file.name)),
    );
    await Promise.allSettled(
      oldFiles
        .filter(file => !usedNames.has(file.name))
        .map(file => fileStore.deleteFile(file.name)),
    );
  }

  private readWrites(): QueuedWrite[] {
    return this.options.table.getEntries().map(([, write]) => write);
  }

  private publishWrites(): void {
    this.writes.setValue(sortBy(this.readWrites(), write => write.sequenceNumber));
  }
}

import type { PathOf, RequestInput } from '../api/apiClient';
import { ApiError, type ErrorCode } from '../api/ApiError';
import type { RecordType, SyncedRecord } from '../api/types';
import type { LocalFile } from '../device/files';

export type QueuedPath = PathOf<'post'>;

export interface WriteOptions {
  /** The type of the record that the route answers with. */
  recordType: RecordType;
  /** Uploaded before the record, and deleted from the phone once it is accepted. */
  files?: LocalFile[];
  /** Writes with the same key are sent in order: each waits until the previous one is answered. */
  sequenceKey?: string;
  /** Sent ahead of everything, and before its own files. */
  isUrgent?: boolean;
}

interface QueueFields extends WriteOptions {
  /** The `Idempotency-Key`. */
  id: string;
  siteId: string;
  /** Position in the queue; the phone's clock can move backwards. */
  sequenceNumber: number;
  createdAt: string;
  files: LocalFile[];
  uploadedFileIds: string[];
  /** Set after the first `file_not_found`, so that a second one is a refusal. */
  hasReuploadedFiles?: boolean;
  /** An urgent write stays queued after this, until its files are uploaded. */
  isRecordAccepted?: boolean;
  /** Set when the write was refused. It then stays until the user resends or dismisses it. */
  refusalCode?: ErrorCode;
}

/** The stored format. A release must keep reading the items of every earlier one. */
export interface QueuedWrite extends QueueFields {
  path: string;
  params?: Record<string, string>;
  body?: unknown;
}

export type QueuedWriteOf<Path extends QueuedPath> = QueuedWrite & RequestInput<'post', Path>;

export type WriteOutcome =
  | { status: 'accepted'; record: SyncedRecord }
  | { status: 'refused'; code: ErrorCode }
  | { status: 'pending' };

export function getRemainingFiles(write: QueuedWrite): LocalFile[] {
  return write.files.filter(file => !write.uploadedFileIds.includes(file.id));
}

export function isUploadNext(write: QueuedWrite): boolean {
  return write.isUrgent ? write.isRecordAccepted === true : getRemainingFiles(write).length > 0;
}

const RETRYABLE_STATUSES = [401, 408, 429];

/** True when the API, or a missing file, rules out sending the same write again. */
export function isRefusal(error: unknown): error is ApiError {
  if (!(error instanceof ApiError)) {
    return false;
  }
  const status = error.problem?.status;
  return (
    error.code === 'file_missing' ||
    (status !== undefined && status < 500 && !RETRYABLE_STATUSES.includes(status))
  );
}

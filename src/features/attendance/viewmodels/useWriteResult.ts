import type { ErrorCode } from '../../../shared/api/ApiError';
import { useAllQueuedWrites } from '../../../shared/sync/useQueue';

export interface SubmittedWrite {
  writeId: string;
  occurredAt: string;
}

export interface WriteResult {
  occurredAt: string;
  isPending: boolean;
  refusalCode?: ErrorCode;
}

/** Follows the queue, so that an answer that arrives after the timeout still shows. */
export function useWriteResult(submitted: SubmittedWrite | undefined): WriteResult | undefined {
  const write = useAllQueuedWrites().find(({ id }) => id === submitted?.writeId);
  return (
    submitted && {
      occurredAt: submitted.occurredAt,
      isPending: !!write && !write.refusalCode,
      refusalCode: write?.refusalCode,
    }
  );
}

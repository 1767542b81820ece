import i18next from 'i18next';
import type { RecordOf } from '../../../shared/api/types';
import type { IconName } from '../../../shared/components/Icon';
import type { QueuedWriteOf } from '../../../shared/sync/queuedWrite';
import type { Tone } from '../../../shared/theme';
import { sortBy } from '../../../shared/utils/collections';
import { formatDateTime, getSiteDate, HOUR_MS, MINUTE_MS } from '../../../shared/utils/siteTime';

export const REQUESTS_PATH = '/stop-work-requests';

type RequestRecord = RecordOf<'stopWorkRequest'>;
type RequestWrite = QueuedWriteOf<typeof REQUESTS_PATH>;
export type RequestStatus = RequestRecord['status'] | 'undelivered';

/** A request from the cache, or one that is only in the queue. */
export interface StopWorkRequest extends Pick<
  RequestRecord,
  'id' | 'date' | 'description' | 'location' | 'photoIds' | 'createdAt'
> {
  status: RequestStatus;
  /** Absent until the server has the request. */
  record?: RequestRecord;
  isRefused?: boolean;
}

export const STATUS_STYLES: Record<RequestStatus, { tone: Tone; icon: IconName }> = {
  undelivered: { tone: 'danger', icon: 'alert-octagon' },
  sent: { tone: 'danger', icon: 'send' },
  acknowledged: { tone: 'warning', icon: 'eye' },
  resolved: { tone: 'success', icon: 'check' },
};

const STATUS_ORDER: RequestStatus[] = ['undelivered', 'sent', 'acknowledged', 'resolved'];

/** Returns the most urgent status first, and the newest request first within a status. */
export function mergeRequests(
  records: readonly RequestRecord[],
  writes: readonly RequestWrite[],
): StopWorkRequest[] {
  const requestsById = new Map<string, StopWorkRequest>(
    records.map(record => [record.id, { ...record, record }]),
  );
  for (const { body, refusalCode } of writes) {
    if (!requestsById.has(body.id)) {
      requestsById.set(body.id, {
        ...body,
        date: getSiteDate(body.occurredAt),
        createdAt: body.occurredAt,
        status: 'undelivered',
        isRefused: refusalCode !== undefined,
      });
    }
  }
  const newestFirst = sortBy(
    [...requestsById.values()],
    ({ record, createdAt }) => Date.parse(record?.receivedAt ?? createdAt),
    'desc',
  );
  return sortBy(newestFirst, ({ status }) => STATUS_ORDER.indexOf(status));
}

export function isOpen({ status }: StopWorkRequest): boolean {
  return status !== 'resolved';
}

/** Returns "waiting 2 min" for a recent unacknowledged request, and otherwise its time. */
export function describeAge({ status, record, createdAt }: StopWorkRequest, now: Date): string {
  const waitMs = status === 'sent' && record ? now.getTime() - Date.parse(record.receivedAt) : null;
  if (waitMs === null || waitMs >= HOUR_MS) {
    return formatDateTime(createdAt, getSiteDate(now));
  }
  return waitMs < MINUTE_MS
    ? i18next.t('stopWork:justNow')
    : i18next.t('stopWork:waiting', { minutes: Math.floor(waitMs / MINUTE_MS) });
}

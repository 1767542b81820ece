import i18next from 'i18next';
import type { IconName } from '../../../shared/components/Icon';
import type { QueuedWriteOf } from '../../../shared/sync/queuedWrite';
import { sortBy } from '../../../shared/utils/collections';
import { getSiteDate } from '../../../shared/utils/siteTime';
import { describeHealthAnswer, describeInjuryAnswer, describeReport } from './descriptions';
import { correctTime } from './shifts';
import type { QueuedScan } from './types';

type QueuedEntry = QueuedScan | QueuedWriteOf<'/health-flags'>;

/** A scan or a health report that has not reached the server. */
export interface PendingEntry {
  id: string;
  kind: 'checkIn' | 'checkOut' | 'report';
  icon: IconName;
  title: string;
  detail: string;
  /** Declares an illness or an injury. */
  isFlagged: boolean;
  correctedAt: string;
}

export function describeEntry(body: QueuedEntry['body']): Omit<PendingEntry, 'id' | 'correctedAt'> {
  if ('injured' in body) {
    return {
      kind: 'checkOut',
      icon: 'log-out',
      title: i18next.t('attendance:direction.checkOut'),
      detail: describeInjuryAnswer(body),
      isFlagged: body.injured,
    };
  }
  if ('healthStatus' in body) {
    return {
      kind: 'checkIn',
      icon: 'log-in',
      title: i18next.t('attendance:direction.checkIn'),
      detail: describeHealthAnswer(body),
      isFlagged: body.healthStatus === 'abnormal',
    };
  }
  return {
    kind: 'report',
    icon: 'thermometer',
    title: i18next.t('attendance:report.queueTitle'),
    detail: describeReport(body),
    isFlagged: true,
  };
}

/** The entries of `date`, oldest first. `clockOffsetMs` is the server's clock minus the phone's. */
export function listPendingEntries(
  writes: QueuedEntry[],
  date: string,
  clockOffsetMs: number,
): PendingEntry[] {
  return sortBy(writes, write => write.sequenceNumber)
    .filter(write => !write.refusalCode)
    .map(({ id, body }) => ({
      id,
      correctedAt: correctTime(body.occurredAt, clockOffsetMs).toISOString(),
      ...describeEntry(body),
    }))
    .filter(entry => getSiteDate(entry.correctedAt) === date);
}

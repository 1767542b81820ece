import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill } from '../../../shared/components/Pill';
import { formatTimeOnDate } from '../services/descriptions';
import type { RefusedScan } from '../services/types';

type EventTimes = Pick<
  RefusedScan,
  'date' | 'occurredAt' | 'correctedAt' | 'receivedAt' | 'isSyncedLate' | 'isClockSkewed'
>;

/** Says, with both times, why a scan's time cannot be taken at face value. */
export function TimeWarnings({ times }: { times: EventTimes }): ReactNode {
  const { t } = useTranslation('attendance');
  const deviceTime = formatTimeOnDate(times.occurredAt, times.date);
  const correctedTime = formatTimeOnDate(times.correctedAt, times.date);
  const receivedAt = formatTimeOnDate(times.receivedAt, times.date);
  return (
    <>
      {times.isSyncedLate && (
        <Pill
          isStrip
          tone="warning"
          icon="cloud-off"
          label={t('flags.syncedLateDetail', { scannedAt: correctedTime, receivedAt })}
        />
      )}
      {times.isClockSkewed && (
        <Pill
          isStrip
          tone="warning"
          icon="clock"
          label={t('flags.clockSkewedDetail', { deviceTime, correctedTime })}
        />
      )}
    </>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../shared/components/Card';
import { IconBadge } from '../../../shared/components/IconBadge';
import { Pill } from '../../../shared/components/Pill';
import { RowContent } from '../../../shared/components/Row';
import { ThemedText } from '../../../shared/components/ThemedText';
import { getDisplayName } from '../../../shared/i18n/displayName';
import {
  describeHealthAnswer,
  describeInjuryAnswer,
  formatTimeOnDate,
} from '../services/descriptions';
import type { Attendance } from '../services/types';
import { TimeWarnings } from './TimeWarnings';

interface Props {
  record: Attendance;
  date: string;
  isCheckOutPending: boolean;
}

/** The check-in and check-out of `record`. Times on another date than `date` show their date. */
export function RecordCard({ record, date, isCheckOutPending }: Props): ReactNode {
  const { t } = useTranslation(['attendance', 'common']);
  const { checkOutAt, checkOutCorrectedAt, checkOutReceivedAt } = record;
  const lastChange = record.history.at(-1);
  const renderTime = (instant: string): ReactNode => (
    <ThemedText variant="header">{formatTimeOnDate(instant, date)}</ThemedText>
  );
  return (
    <Card>
      <RowContent
        title={t('direction.checkIn')}
        subtitle={describeHealthAnswer(record)}
        leading={
          <IconBadge
            icon="log-in"
            tone={record.healthStatus === 'abnormal' ? 'danger' : 'success'}
          />
        }
        trailing={renderTime(record.checkInCorrectedAt)}
      />
      <TimeWarnings
        times={{
          date,
          occurredAt: record.checkInAt,
          correctedAt: record.checkInCorrectedAt,
          receivedAt: record.checkInReceivedAt,
          isSyncedLate: record.isCheckInSyncedLate,
          isClockSkewed: record.isCheckInClockSkewed,
        }}
      />
      <RowContent
        title={t('direction.checkOut')}
        subtitle={
          checkOutAt
            ? describeInjuryAnswer(record)
            : t(isCheckOutPending ? 'common:pendingSync' : 'day.notRecorded')
        }
        leading={
          <IconBadge
            icon="log-out"
            tone={record.injured ? 'danger' : checkOutAt ? 'success' : 'neutral'}
          />
        }
        trailing={checkOutCorrectedAt && renderTime(checkOutCorrectedAt)}
      />
      {checkOutAt && checkOutCorrectedAt && checkOutReceivedAt && (
        <TimeWarnings
          times={{
            date,
            occurredAt: checkOutAt,
            correctedAt: checkOutCorrectedAt,
            receivedAt: checkOutReceivedAt,
            isSyncedLate: record.isCheckOutSyncedLate,
            isClockSkewed: record.isCheckOutClockSkewed,
          }}
        />
      )}
      {lastChange && (
        <Pill
          isStrip
          tone="info"
          icon="edit-3"
          label={t('day.enteredBy', { name: getDisplayName(lastChange.actorName) })}
        />
      )}
    </Card>
  );
}

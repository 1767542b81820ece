import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../../shared/components/Card';
import { Pill } from '../../../shared/components/Pill';
import { spacing } from '../../../shared/theme';
import { joinDetails } from '../../../shared/utils/text';
import { LicenseNotice } from '../../credentials';
import { getAttentionTone } from '../services/board';
import { describeFlag, formatTimeOnDate } from '../services/descriptions';
import { isSameWorkerDay, type WorkerDay } from '../services/workerDay';
import { WorkerRowContent } from './WorkerRowContent';

interface Props {
  day: WorkerDay;
  date: string;
  onPress(userId: string): void;
}

function BoardRowContent({ day, date, onPress }: Props): ReactNode {
  const { t } = useTranslation('attendance');
  const { member, status, record, flags, scans } = day;
  const tone = getAttentionTone(day, date);
  const time =
    record &&
    t(record.checkOutCorrectedAt ? 'board.outAt' : 'board.inAt', {
      time: formatTimeOnDate(record.checkOutCorrectedAt ?? record.checkInCorrectedAt, date),
    });
  const warnings = joinDetails(
    status !== 'inReview' && scans.some(scan => scan.status === 'open') && t('flags.scanInReview'),
    (record?.isCheckInSyncedLate || record?.isCheckOutSyncedLate) && t('flags.syncedLate'),
    (record?.isCheckInClockSkewed || record?.isCheckOutClockSkewed) && t('flags.clockSkewed'),
  );
  return (
    <Card stripTone={tone} onPress={() => onPress(member.userId)} style={styles.card}>
      <WorkerRowContent day={day} time={time} avatarTone={tone ?? (record ? 'info' : 'neutral')} />
      {flags.map(flag => (
        <Pill
          key={flag.id}
          isStrip
          tone="danger"
          icon={flag.followUpAt ? 'check' : 'flag'}
          label={joinDetails(
            describeFlag(flag),
            formatTimeOnDate(flag.correctedAt, date),
            flag.followUpAt && t('flags.followedUp'),
          )}
        />
      ))}
      <LicenseNotice member={member} today={date} />
      {warnings ? <Pill isStrip tone="neutral" icon="clock" label={warnings} /> : null}
    </Card>
  );
}

/** Memoized, so that one check-in renders one row. */
export const BoardRow = memo(
  BoardRowContent,
  (previous, next) =>
    previous.date === next.date &&
    previous.onPress === next.onPress &&
    isSameWorkerDay(previous.day, next.day),
);

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingVertical: spacing.md },
});

import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Avatar } from '../../../shared/components/Avatar';
import { Card } from '../../../shared/components/Card';
import { Pill } from '../../../shared/components/Pill';
import { RowContent } from '../../../shared/components/Row';
import { spacing } from '../../../shared/theme';
import { joinDetails } from '../../../shared/utils/text';
import { LicenseNotice } from '../../credentials';
import { useListLabel } from '../../lists';
import { getAttentionTone } from '../services/board';
import { describeFlag, formatTimeOnDate, STATUS_TONES } from '../services/descriptions';
import { isSameWorkerDay, type WorkerDay } from '../services/workerDay';

interface Props {
  day: WorkerDay;
  date: string;
  onPress(userId: string): void;
}

function BoardRowContent({ day, date, onPress }: Props): ReactNode {
  const { t } = useTranslation('attendance');
  const getJobLabel = useListLabel('jobs');
  const { member, name, status, record, flags, scans } = day;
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
      <RowContent
        title={name || t('board.unnamed')}
        subtitle={joinDetails(member.lowerJob && getJobLabel(member.lowerJob), time ?? member.crew)}
        leading={<Avatar name={name} tone={tone ?? (record ? 'info' : 'neutral')} />}
        trailing={<Pill tone={STATUS_TONES[status]} label={t(`status.${status}`)} />}
      />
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

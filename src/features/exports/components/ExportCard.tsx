import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../shared/components/Button';
import { ButtonRow } from '../../../shared/components/ButtonRow';
import { Card } from '../../../shared/components/Card';
import { DeleteDialog } from '../../../shared/components/DeleteDialog';
import { ErrorNotice } from '../../../shared/components/ErrorNotice';
import { IconBadge } from '../../../shared/components/IconBadge';
import { Pill } from '../../../shared/components/Pill';
import { ProgressBar } from '../../../shared/components/ProgressBar';
import { RowContent } from '../../../shared/components/Row';
import { ThemedText } from '../../../shared/components/ThemedText';
import { colors, spacing } from '../../../shared/theme';
import { formatDateRange } from '../../../shared/utils/dateRanges';
import { formatDate, formatDateTime, getSiteDate } from '../../../shared/utils/siteTime';
import { joinDetails } from '../../../shared/utils/text';
import { formatFileSize, type RecordExport } from '../services/exportRequests';
import { useExportCardViewModel } from '../viewmodels/useExportCardViewModel';
import { FORMAT_ICONS } from './FormatOption';

const STATUS_APPEARANCE = {
  queued: { tone: 'neutral', icon: 'clock' },
  running: { tone: 'info', icon: 'loader' },
  ready: { tone: 'success', icon: 'check' },
  failed: { tone: 'danger', icon: 'alert-circle' },
} as const;

export const ExportCard = memo(function ExportCardContent({
  record,
  today,
}: {
  record: RecordExport;
  today: string;
}): ReactNode {
  const { t } = useTranslation(['exports', 'common']);
  const { download, retry, ...model } = useExportCardViewModel(record);
  const { format, status, progressPercentage, byteCount } = record;
  const statusLabel = t(`statuses.${status}`);
  const origin = joinDetails(record.requesterName, formatDateTime(record.createdAt, today));
  const fileDetails = joinDetails(
    byteCount !== null && formatFileSize(byteCount),
    status === 'ready' &&
      t('keptUntil', { date: formatDate(getSiteDate(record.expiresAt), 'short') }),
  );
  return (
    <Card stripTone={STATUS_APPEARANCE[status].tone}>
      <RowContent
        leading={<IconBadge icon={FORMAT_ICONS[format]} />}
        title={formatDateRange(record.firstDate, record.lastDate)}
        subtitle={t(`formats.${format}.title`)}
      />
      <View style={styles.pills}>
        <Pill
          {...STATUS_APPEARANCE[status]}
          label={status === 'running' ? `${statusLabel} ${progressPercentage}%` : statusLabel}
        />
        {record.includesHealthNotes && <Pill tone="warning" icon="lock" label={t('healthNotes')} />}
      </View>
      {status === 'running' && (
        <ProgressBar
          value={progressPercentage}
          max={100}
          label={statusLabel}
          color={colors.action}
          isOnLight
        />
      )}
      <ThemedText variant="secondary">
        {[origin, fileDetails].filter(Boolean).join('\n')}
      </ThemedText>
      {status === 'failed' && <ErrorNotice message={retry.errorMessage ?? t('failedHelp')} />}
      <ButtonRow
        secondary={
          <Button
            label={t('common:delete')}
            icon="trash-2"
            variant="secondary"
            size="compact"
            onPress={() => model.setIsDeleting(true)}
          />
        }
      >
        {status === 'ready' && (
          <Button
            label={t('open')}
            icon="download"
            size="compact"
            onPress={download.run}
            isBusy={download.isRunning}
          />
        )}
        {status === 'failed' && (
          <Button
            label={t('common:retry')}
            icon="refresh-cw"
            size="compact"
            onPress={retry.run}
            isBusy={retry.isRunning}
          />
        )}
      </ButtonRow>
      {model.isDeleting && (
        <DeleteDialog
          title={t('deleteTitle')}
          message={t('deleteMessage')}
          onConfirm={model.confirmDeletion}
          onClose={() => model.setIsDeleting(false)}
        />
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});

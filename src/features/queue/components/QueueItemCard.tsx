import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/Button';
import { ButtonRow } from '../../../shared/components/ButtonRow';
import { Card } from '../../../shared/components/Card';
import { IconBadge } from '../../../shared/components/IconBadge';
import { Pill } from '../../../shared/components/Pill';
import { RowContent } from '../../../shared/components/Row';
import { ThemedText } from '../../../shared/components/ThemedText';
import { translateErrorCode } from '../../../shared/i18n/errorMessages';
import type { Destination } from '../../../shared/navigation/routes';
import { useToday } from '../../../shared/sync/useServerTime';
import { formatDateTime } from '../../../shared/utils/siteTime';
import { joinDetails } from '../../../shared/utils/text';
import type { QueueItem } from '../viewmodels/useQueueViewModel';

interface Props {
  item: QueueItem;
  onCorrect(destination: Destination): void;
  onResend(): void;
  onDismiss(): void;
}

export function QueueItemCard({ item, onCorrect, onResend, onDismiss }: Props): ReactNode {
  const { t } = useTranslation(['queue', 'common']);
  const today = useToday();
  const { write, icon, title, detail, siteName, correction } = item;
  const tone = write.refusalCode ? 'danger' : 'warning';
  const uploadProgress =
    write.files.length > 0 &&
    t('uploadProgress', {
      uploadedCount: write.uploadedFileIds.length,
      fileCount: write.files.length,
    });

  return (
    <Card stripTone={tone}>
      <RowContent
        title={title}
        subtitle={joinDetails(formatDateTime(write.createdAt, today), siteName, detail)}
        leading={<IconBadge icon={icon} tone={tone} />}
      />
      {write.refusalCode ? (
        <>
          <Pill
            isStrip
            tone="danger"
            icon="alert-circle"
            label={translateErrorCode(write.refusalCode)}
          />
          <ThemedText variant="secondary">
            {t(correction ? 'correctHelp' : 'resendHelp')}
          </ThemedText>
          <ButtonRow
            secondary={
              <Button
                label={t('common:delete')}
                variant="secondary"
                size="compact"
                onPress={onDismiss}
              />
            }
          >
            <Button
              label={t(correction ? 'correct' : 'resend')}
              size="compact"
              onPress={correction ? () => onCorrect(correction) : onResend}
            />
          </ButtonRow>
        </>
      ) : (
        <Pill
          isStrip
          tone="warning"
          icon="clock"
          label={joinDetails(t('waiting'), uploadProgress)}
        />
      )}
    </Card>
  );
}

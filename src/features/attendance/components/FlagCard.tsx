import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/Button';
import { Card } from '../../../shared/components/Card';
import { IconBadge } from '../../../shared/components/IconBadge';
import { Pill } from '../../../shared/components/Pill';
import { RowContent } from '../../../shared/components/Row';
import { ThemedText } from '../../../shared/components/ThemedText';
import { getDisplayName } from '../../../shared/i18n/displayName';
import { useToday } from '../../../shared/sync/useServerTime';
import { formatDateTime } from '../../../shared/utils/siteTime';
import { joinDetails } from '../../../shared/utils/text';
import { describeFlag, describeNote } from '../services/descriptions';
import type { HealthFlag } from '../services/types';

export function FlagCard({
  flag,
  onFollowUp,
}: {
  flag: HealthFlag;
  onFollowUp?(): void;
}): ReactNode {
  const { t } = useTranslation('attendance');
  const today = useToday();
  return (
    <Card stripTone="danger">
      <RowContent
        title={describeFlag(flag)}
        subtitle={joinDetails(
          formatDateTime(flag.correctedAt, today),
          t(`flags.source.${flag.source}`),
        )}
        leading={<IconBadge icon="flag" tone="danger" isSolid={!flag.followUpAt} />}
      />
      <ThemedText>{describeNote(flag.note, flag.phraseKey)}</ThemedText>
      {flag.followUpAt && (
        <>
          <Pill
            isStrip
            tone="success"
            icon="check"
            label={t('followUp.by', {
              name: getDisplayName(flag.followUpAuthorName),
              time: formatDateTime(flag.followUpAt, today),
            })}
          />
          <ThemedText>{flag.followUpNote}</ThemedText>
        </>
      )}
      {!flag.followUpAt && onFollowUp && (
        <Button label={t('followUp.title')} icon="edit-3" size="compact" onPress={onFollowUp} />
      )}
    </Card>
  );
}

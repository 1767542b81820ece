import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { RecordOf } from '../../../shared/api/types';
import { Card } from '../../../shared/components/Card';
import { ThemedText } from '../../../shared/components/ThemedText';
import { useToday } from '../../../shared/sync/useServerTime';
import { formatDateTime } from '../../../shared/utils/siteTime';
import { joinDetails } from '../../../shared/utils/text';

export function ResponseList({
  responses,
}: Pick<RecordOf<'stopWorkRequest'>, 'responses'>): ReactNode {
  const { t } = useTranslation('stopWork');
  const today = useToday();
  if (responses.length === 0) {
    return null;
  }
  return (
    <Card stripTone="info">
      <ThemedText variant="rowTitle" role="heading">
        {t('response.title')}
      </ThemedText>
      {responses.map(({ text, authorName, createdAt }, index) => (
        <View key={index}>
          <ThemedText>{text}</ThemedText>
          <ThemedText variant="secondary">
            {joinDetails(formatDateTime(createdAt, today), authorName)}
          </ThemedText>
        </View>
      ))}
    </Card>
  );
}

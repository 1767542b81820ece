import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../shared/components/Card';
import { Pill } from '../../../shared/components/Pill';
import { RowContent } from '../../../shared/components/Row';
import { spacing } from '../../../shared/theme';
import { formatDate, formatTime, getSiteDate } from '../../../shared/utils/siteTime';
import { joinDetails } from '../../../shared/utils/text';
import { KIND_TONES, type RollCall } from '../services/rollCalls';
import { GROUP_STYLES } from '../services/roster';

const RESULT_GROUPS = ['needsHelp', 'missing', 'safe'] as const;

export function formatPeriod({ startedAt, endedAt }: RollCall): string {
  const times = [startedAt, endedAt].flatMap(instant => (instant ? [formatTime(instant)] : []));
  return joinDetails(formatDate(getSiteDate(startedAt), 'withYear'), times.join('–'));
}

export function RollCallCard({
  rollCall,
  onPress,
}: {
  rollCall: RollCall;
  onPress(): void;
}): ReactNode {
  const { t } = useTranslation(['rollCall', 'common']);
  const { kind, endedAt, record } = rollCall;
  const result = record?.result;
  return (
    <Card stripTone={endedAt ? 'neutral' : KIND_TONES[kind]} onPress={onPress}>
      <RowContent
        title={t(`kind.${kind}`)}
        subtitle={joinDetails(formatPeriod(rollCall), record?.startedByName)}
        hasChevron
      />
      <View style={styles.pills}>
        {!endedAt && <Pill tone={KIND_TONES[kind]} icon="radio" label={t('inProgress')} />}
        {endedAt && !result && (
          <Pill tone="warning" icon="cloud-off" label={t('common:pendingSync')} />
        )}
        {result &&
          RESULT_GROUPS.filter(group => group === 'safe' || result[`${group}Count`] > 0).map(
            group => (
              <Pill
                key={group}
                {...GROUP_STYLES[group]}
                label={`${t(`group.${group}`)} ${result[`${group}Count`]}`}
              />
            ),
          )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});

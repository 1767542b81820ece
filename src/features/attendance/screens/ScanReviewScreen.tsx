import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListContainer } from '../../../shared/components/containers/ListContainer';
import { Section } from '../../../shared/components/Section';
import { StateMessage } from '../../../shared/components/StateMessage';
import { getDisplayName } from '../../../shared/i18n/displayName';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { useFeedState, useRecords } from '../../../shared/sync/useRecords';
import { useToday } from '../../../shared/sync/useServerTime';
import { formatChosenDate } from '../../../shared/utils/siteTime';
import { joinDetails } from '../../../shared/utils/text';
import { RefusedScanCards } from '../components/RefusedScanCards';
import { groupOpenScans, type ScanGroup } from '../services/scanGroups';

export function ScanReviewScreen({ navigation }: ScreenProps<'ScanReview'>): ReactNode {
  const { t } = useTranslation(['attendance', 'common']);
  const today = useToday();
  const renderGroup = ({ userId, workerName, date, scans }: ScanGroup): ReactElement => (
    <Section
      title={joinDetails(getDisplayName(workerName), formatChosenDate(date, today))}
      action={{
        label: t('common:view'),
        onPress: () => navigation.navigate('WorkerDay', { userId, date }),
      }}
    >
      <RefusedScanCards scans={scans} />
    </Section>
  );
  return (
    <ListContainer
      title={t('review.title')}
      items={groupOpenScans(useRecords('refusedScan'))}
      getKey={group => `${group.userId} ${group.date}`}
      renderItem={renderGroup}
      loadState={useFeedState()}
      emptyState={
        <StateMessage
          icon="check-circle"
          tone="success"
          title={t('review.emptyTitle')}
          message={t('review.emptyHelp')}
        />
      }
    />
  );
}

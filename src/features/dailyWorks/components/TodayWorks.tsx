import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/Button';
import { Card } from '../../../shared/components/Card';
import { IconBadge } from '../../../shared/components/IconBadge';
import { RowContent, RowGroup } from '../../../shared/components/Row';
import { Section } from '../../../shared/components/Section';
import { Slot } from '../../../shared/feature/Slot';
import { openDestination } from '../../../shared/navigation/openDestination';
import { useStackNavigation } from '../../../shared/navigation/routes';
import { useRecords } from '../../../shared/sync/useRecords';
import { useToday } from '../../../shared/sync/useServerTime';
import { getWorkLogDestination } from '../../signatures';
import { useDailyWorks } from '../viewmodels/useDailyWorks';
import { RepeatButton } from './RepeatButton';
import { WorkRow } from './WorkRow';

export function TodayWorks(): ReactNode {
  const { t } = useTranslation('dailyWorks');
  const navigation = useStackNavigation();
  const works = useDailyWorks(useToday());
  const documents = useRecords('signedDocument');
  return (
    <Section
      title={t('todayTitle')}
      action={{ label: t('manage'), onPress: () => navigation.navigate('DailyWorks') }}
    >
      {works.length > 0 ? (
        <RowGroup>
          {works.map(work => (
            <WorkRow
              key={work.id}
              work={work}
              trailing={<Slot name="dailyWorkStatus" dailyWorkId={work.id} />}
              onPress={() => openDestination(navigation, getWorkLogDestination(documents, work))}
            />
          ))}
        </RowGroup>
      ) : (
        <Card>
          <RowContent
            title={t('emptyTitle')}
            subtitle={t('emptyMessage')}
            leading={<IconBadge icon="layers" tone="neutral" />}
          />
          <Button
            label={t('add')}
            icon="plus"
            variant="secondary"
            size="compact"
            onPress={() => navigation.navigate('DailyWorkForm')}
          />
          <RepeatButton />
        </Card>
      )}
    </Section>
  );
}

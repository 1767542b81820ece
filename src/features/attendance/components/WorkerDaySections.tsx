import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../shared/components/Card';
import { Section } from '../../../shared/components/Section';
import { StateMessage } from '../../../shared/components/StateMessage';
import { useStackNavigation } from '../../../shared/navigation/routes';
import { sortBy } from '../../../shared/utils/collections';
import { LicenseNotice } from '../../credentials';
import type { WorkerDay } from '../services/workerDay';
import type { WorkerDayViewModel } from '../viewmodels/useWorkerDayViewModel';
import { FlagCard } from './FlagCard';
import { HistorySection } from './HistorySection';
import { PendingEntryCard } from './PendingEntryCard';
import { RecordCard } from './RecordCard';
import { RefusedScanCards } from './RefusedScanCards';
import { WorkerRowContent } from './WorkerRowContent';

interface Props {
  day: WorkerDay;
  date: string;
  viewModel: WorkerDayViewModel;
}

export function WorkerDaySections({
  day,
  date,
  viewModel: { pendingEntries, isAdmin, today, openEntry },
}: Props): ReactNode {
  const { t } = useTranslation('attendance');
  const navigation = useStackNavigation();
  const { member, record, flags, scans } = day;

  return (
    <>
      <Card>
        <WorkerRowContent day={day} />
        <LicenseNotice member={member} today={date} />
      </Card>
      {pendingEntries.map(entry => (
        <PendingEntryCard key={entry.id} entry={entry} />
      ))}
      {sortBy(flags, flag => Date.parse(flag.correctedAt), 'desc').map(flag => (
        <FlagCard
          key={flag.id}
          flag={flag}
          onFollowUp={
            isAdmin ? () => navigation.navigate('HealthFollowUp', { flagId: flag.id }) : undefined
          }
        />
      ))}
      {record && (
        <Section
          title={t('day.recordTitle')}
          action={
            isAdmin
              ? {
                  label: t('entry.correct'),
                  icon: 'edit-2',
                  onPress: () => openEntry('correction'),
                }
              : undefined
          }
        >
          <RecordCard
            record={record}
            date={date}
            isCheckOutPending={pendingEntries.some(({ kind }) => kind === 'checkOut')}
          />
        </Section>
      )}
      {scans.length > 0 && (
        <Section title={t('review.title')}>
          <RefusedScanCards scans={scans} />
        </Section>
      )}
      {record && record.history.length > 0 && <HistorySection record={record} today={today} />}
      {!record && scans.length === 0 && pendingEntries.length === 0 && (
        <StateMessage
          icon="clock"
          tone="neutral"
          title={t('day.noRecordTitle')}
          message={t('day.noRecordHelp')}
        />
      )}
    </>
  );
}

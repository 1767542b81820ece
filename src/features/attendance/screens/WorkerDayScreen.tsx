import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/Button';
import { DetailContainer } from '../../../shared/components/containers/DetailContainer';
import { DateButton } from '../../../shared/components/DateButton';
import { HeaderButton } from '../../../shared/components/HeaderButton';
import { StateMessage } from '../../../shared/components/StateMessage';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { formatChosenDate } from '../../../shared/utils/siteTime';
import { WorkerDaySections } from '../components/WorkerDaySections';
import { useWorkerDayViewModel } from '../viewmodels/useWorkerDayViewModel';

export function WorkerDayScreen({ navigation, route }: ScreenProps<'WorkerDay'>): ReactNode {
  const { t } = useTranslation(['attendance', 'calls', 'common']);
  const { userId, date } = route.params;
  const viewModel = useWorkerDayViewModel(userId, date);
  const { day, callWorker, nextEntryMode } = viewModel;
  return (
    <DetailContainer
      title={t(viewModel.isAdmin ? 'day.title' : 'home.myRecord')}
      subtitle={formatChosenDate(date, viewModel.today)}
      headerActions={
        <>
          <DateButton
            date={date}
            maximumDate={viewModel.today}
            onChange={newDate => navigation.setParams({ date: newDate })}
          />
          {callWorker && <HeaderButton icon="phone" label={t('calls:call')} onPress={callWorker} />}
        </>
      }
      footer={
        nextEntryMode && (
          <Button
            label={t(`entry.${nextEntryMode}`)}
            icon={nextEntryMode === 'checkIn' ? 'log-in' : 'log-out'}
            variant="secondary"
            onPress={() => viewModel.openEntry(nextEntryMode)}
          />
        )
      }
      loadState={viewModel.loadState}
      emptyState={
        <StateMessage
          icon="user-x"
          tone="neutral"
          title={t('day.noRecordTitle')}
          message={t('common:errors.not_found')}
        />
      }
    >
      {day && <WorkerDaySections day={day} date={date} viewModel={viewModel} />}
    </DetailContainer>
  );
}

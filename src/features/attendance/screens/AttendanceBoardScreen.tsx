import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/Button';
import { ListContainer } from '../../../shared/components/containers/ListContainer';
import { DateButton } from '../../../shared/components/DateButton';
import { HeaderButton } from '../../../shared/components/HeaderButton';
import { NoMatchesMessage } from '../../../shared/components/NoMatchesMessage';
import { StateMessage } from '../../../shared/components/StateMessage';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { formatChosenDate, formatDate } from '../../../shared/utils/siteTime';
import { BoardRow } from '../components/BoardRow';
import { BoardToolbar, CrewFilter } from '../components/BoardToolbar';
import { ReviewNotice } from '../components/ReviewNotice';
import { NO_CRITERIA, useBoardViewModel } from '../viewmodels/useBoardViewModel';

export function AttendanceBoardScreen({
  navigation,
  route,
}: ScreenProps<'AttendanceBoard'>): ReactNode {
  const { t } = useTranslation(['attendance', 'invites']);
  const viewModel = useBoardViewModel(route.params?.filter);
  const { date, today, loadState } = viewModel;
  const isLive = date === today && !loadState.errorCode;
  const emptyState = viewModel.hasWorkers ? (
    <NoMatchesMessage>
      <Button
        label={t('board.clearFilters')}
        variant="secondary"
        onPress={() => viewModel.updateCriteria(NO_CRITERIA)}
      />
    </NoMatchesMessage>
  ) : (
    <StateMessage icon="users" title={t('board.emptyTitle')} message={t('board.emptyHelp')}>
      <Button
        label={t('invites:bannerTitle')}
        icon="user-plus"
        onPress={() => navigation.navigate('Invites')}
      />
    </StateMessage>
  );
  return (
    <ListContainer
      title={t('board.title')}
      subtitle={
        isLive ? t('board.live', { date: formatDate(date) }) : formatChosenDate(date, today)
      }
      headerActions={
        <>
          <DateButton date={date} maximumDate={today} onChange={viewModel.selectDate} />
          <HeaderButton
            icon="maximize"
            label={t('siteCode.title')}
            onPress={() => navigation.navigate('SiteCode')}
          />
        </>
      }
      toolbar={<BoardToolbar {...viewModel} />}
      listHeader={
        (viewModel.crews.length > 0 || viewModel.hasOpenScans) && (
          <>
            {viewModel.crews.length > 0 && <CrewFilter {...viewModel} />}
            <ReviewNotice />
          </>
        )
      }
      items={viewModel.days}
      searchText={viewModel.criteria.searchText}
      getKey={day => day.member.id}
      renderItem={day => <BoardRow day={day} date={date} onPress={viewModel.openWorkerDay} />}
      loadState={loadState}
      emptyState={emptyState}
    />
  );
}

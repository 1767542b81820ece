import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/Button';
import { ListContainer } from '../../../shared/components/containers/ListContainer';
import { DateButton } from '../../../shared/components/DateButton';
import { Icon } from '../../../shared/components/Icon';
import { RowGroup } from '../../../shared/components/Row';
import { StateMessage } from '../../../shared/components/StateMessage';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { colors } from '../../../shared/theme';
import { formatChosenDate } from '../../../shared/utils/siteTime';
import { WebDocumentLink } from '../../webDocuments';
import { RepeatButton } from '../components/RepeatButton';
import { WorkRow } from '../components/WorkRow';
import type { DailyWork } from '../services/works';
import { useDailyWorksViewModel } from '../viewmodels/useDailyWorksViewModel';

export function DailyWorksScreen({ navigation }: ScreenProps<'DailyWorks'>): ReactNode {
  const { t } = useTranslation('dailyWorks');
  const { today, date, selectDate, works, loadState } = useDailyWorksViewModel();
  const isToday = date === today;

  function renderWork(work: DailyWork): ReactElement {
    return (
      <RowGroup>
        {isToday ? (
          <WorkRow
            work={work}
            trailing={<Icon name="edit-2" color={colors.action} />}
            onPress={() => navigation.navigate('DailyWorkForm', { dailyWorkId: work.id })}
          />
        ) : (
          <WorkRow work={work} />
        )}
        <WebDocumentLink documentId={work.workPlanId} storedTitle={work.workPlanTitle} />
      </RowGroup>
    );
  }

  const mainButton = isToday ? (
    <Button label={t('add')} icon="plus" onPress={() => navigation.navigate('DailyWorkForm')} />
  ) : (
    <Button label={t('backToToday')} variant="secondary" onPress={() => selectDate(today)} />
  );

  return (
    <ListContainer
      title={isToday ? t('todayTitle') : t('title')}
      subtitle={formatChosenDate(date, today)}
      headerActions={<DateButton date={date} maximumDate={today} onChange={selectDate} />}
      items={works}
      getKey={work => work.id}
      renderItem={renderWork}
      listFooter={isToday && works.length > 0 && <RepeatButton />}
      loadState={loadState}
      emptyState={
        <StateMessage
          icon="layers"
          title={isToday ? t('emptyTitle') : t('emptyPastTitle')}
          message={isToday ? t('emptyMessage') : t('emptyPastMessage')}
        >
          {mainButton}
          {isToday && <RepeatButton />}
        </StateMessage>
      }
      footer={works.length > 0 && mainButton}
    />
  );
}

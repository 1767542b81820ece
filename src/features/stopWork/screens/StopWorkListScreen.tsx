import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/Button';
import { ListContainer } from '../../../shared/components/containers/ListContainer';
import { DateButton } from '../../../shared/components/DateButton';
import { StateMessage } from '../../../shared/components/StateMessage';
import { useSite } from '../../../shared/session/SessionContext';
import { formatChosenDate } from '../../../shared/utils/siteTime';
import { RequestCard } from '../components/RequestCard';
import { DangerButton } from '../components/WorkerHomeSlots';
import { useRequestListViewModel } from '../viewmodels/useRequestListViewModel';
import { useAgeDescription } from '../viewmodels/useRequests';

/** An administrator's inbox, or a worker's own requests. */
export function StopWorkListScreen(): ReactNode {
  const { t } = useTranslation('stopWork');
  const isAdmin = useSite().role === 'admin';
  const { requests, loadState, today, date, setDate } = useRequestListViewModel();
  const describeAge = useAgeDescription();
  const adminFooter = date && (
    <Button label={t('list.showRecent')} variant="secondary" onPress={() => setDate(null)} />
  );
  return (
    <ListContainer
      title={t(isAdmin ? 'inboxTitle' : 'ownTitle')}
      subtitle={isAdmin ? (date && formatChosenDate(date, today)) || t('list.recent') : undefined}
      headerActions={
        isAdmin && <DateButton date={date ?? today} maximumDate={today} onChange={setDate} />
      }
      footer={isAdmin ? adminFooter : <DangerButton />}
      items={requests}
      getKey={request => request.id}
      renderItem={request => <RequestCard request={request} age={describeAge(request)} />}
      loadState={loadState}
      emptyState={
        <StateMessage
          icon="inbox"
          title={t('list.emptyTitle')}
          message={t(date ? 'list.emptyDateMessage' : 'list.emptyMessage')}
        />
      }
    />
  );
}

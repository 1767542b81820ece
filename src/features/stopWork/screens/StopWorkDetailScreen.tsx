import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/Button';
import { DetailContainer } from '../../../shared/components/containers/DetailContainer';
import { ErrorNotice } from '../../../shared/components/ErrorNotice';
import { Banner } from '../../../shared/components/Notice';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { useSite } from '../../../shared/session/SessionContext';
import { useToday } from '../../../shared/sync/useServerTime';
import { formatDateTime } from '../../../shared/utils/siteTime';
import { useAnnouncement } from '../../../shared/utils/useAnnouncement';
import { EmergencyCallButtons } from '../../calls';
import { ReportCard } from '../components/ReportCard';
import { RequesterRow } from '../components/RequesterRow';
import { ResponseForm } from '../components/ResponseForm';
import { ResponseList } from '../components/ResponseList';
import { Timeline } from '../components/Timeline';
import { STATUS_STYLES } from '../services/requests';
import { useRequestDetailViewModel } from '../viewmodels/useRequestDetailViewModel';

export function StopWorkDetailScreen({ route }: ScreenProps<'StopWorkDetail'>): ReactNode {
  const { t } = useTranslation('stopWork');
  const { role } = useSite();
  const today = useToday();
  const { request, loadState, acknowledgement } = useRequestDetailViewModel(route.params.requestId);
  useAnnouncement(request && t(`status.${request.status}`));
  if (!request) {
    return <DetailContainer title={t('title')} loadState={loadState} />;
  }
  const { status, record } = request;
  const header = { title: t('title'), subtitle: formatDateTime(request.createdAt, today) };

  if (role === 'worker' || !record) {
    return (
      <DetailContainer
        {...header}
        loadState={loadState}
        footer={<EmergencyCallButtons isPrimary={status !== 'resolved'} />}
      >
        <Banner
          {...STATUS_STYLES[status]}
          title={t(`status.${status}`)}
          message={t(`workerHelp.${status}`)}
        />
        {record && <ResponseList responses={record.responses} />}
        <ReportCard request={request} />
        <Timeline request={request} />
      </DetailContainer>
    );
  }

  const report = (
    <>
      <ReportCard request={request} hasStatus>
        <RequesterRow userId={record.requesterId} name={record.requesterName} />
      </ReportCard>
      <ResponseList responses={record.responses} />
    </>
  );
  if (status === 'acknowledged') {
    return <ResponseForm request={request} header={header} report={report} />;
  }
  const footer = status === 'sent' && (
    <>
      <ErrorNotice message={acknowledgement.errorMessage} />
      <Button
        label={t('response.acknowledge')}
        icon="eye"
        onPress={acknowledgement.run}
        isBusy={acknowledgement.isRunning}
      />
    </>
  );
  return (
    <DetailContainer {...header} loadState={loadState} footer={footer}>
      {report}
      <Timeline request={request} />
    </DetailContainer>
  );
}

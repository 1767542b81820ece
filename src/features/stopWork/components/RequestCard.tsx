import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../shared/components/Card';
import { Pill } from '../../../shared/components/Pill';
import { RowContent } from '../../../shared/components/Row';
import { ThemedText } from '../../../shared/components/ThemedText';
import { useStackNavigation } from '../../../shared/navigation/routes';
import { useSite } from '../../../shared/session/SessionContext';
import { joinDetails } from '../../../shared/utils/text';
import { translateDescription } from '../services/phrases';
import { STATUS_STYLES, type RequestStatus, type StopWorkRequest } from '../services/requests';

export function StatusPill({ status }: { status: RequestStatus }): ReactNode {
  const { t } = useTranslation('stopWork');
  return <Pill {...STATUS_STYLES[status]} label={t(`status.${status}`)} />;
}

export function RequestCard({
  request,
  age,
}: {
  request: StopWorkRequest;
  age: string;
}): ReactNode {
  const navigation = useStackNavigation();
  const isAdmin = useSite().role === 'admin';
  return (
    <Card
      stripTone={STATUS_STYLES[request.status].tone}
      onPress={() => navigation.navigate('StopWorkDetail', { requestId: request.id })}
    >
      <RowContent
        title={request.location}
        subtitle={joinDetails(isAdmin && request.record?.requesterName, age)}
        trailing={<StatusPill status={request.status} />}
      />
      <ThemedText numberOfLines={2}>{translateDescription(request.description)}</ThemedText>
    </Card>
  );
}

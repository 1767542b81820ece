import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/Button';
import { IconBadge } from '../../../shared/components/IconBadge';
import { Banner } from '../../../shared/components/Notice';
import { Row, RowGroup } from '../../../shared/components/Row';
import { useStackNavigation } from '../../../shared/navigation/routes';
import { joinDetails } from '../../../shared/utils/text';
import { isOpen, STATUS_STYLES } from '../services/requests';
import { useRequests } from '../viewmodels/useRequests';

export function DangerButton(): ReactNode {
  const { t } = useTranslation('stopWork');
  const navigation = useStackNavigation();
  return (
    <Button
      label={t('dangerButton')}
      icon="alert-octagon"
      variant="danger"
      onPress={() => navigation.navigate('StopWorkForm')}
    />
  );
}

export function WorkerBanners(): ReactNode {
  const { t } = useTranslation('stopWork');
  const navigation = useStackNavigation();
  return useRequests()
    .filter(isOpen)
    .map(({ id, status, location }) => (
      <Banner
        key={id}
        {...STATUS_STYLES[status]}
        title={t('title')}
        message={joinDetails(t(`status.${status}`), location)}
        onPress={() => navigation.navigate('StopWorkDetail', { requestId: id })}
      />
    ));
}

export function WorkerLink(): ReactNode {
  const { t } = useTranslation('stopWork');
  const navigation = useStackNavigation();
  if (useRequests().every(isOpen)) {
    return null;
  }
  return (
    <RowGroup>
      <Row
        title={t('ownTitle')}
        leading={<IconBadge icon="alert-octagon" tone="neutral" />}
        onPress={() => navigation.navigate('StopWorkList')}
      />
    </RowGroup>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CountTile } from '../../../shared/components/CountTile';
import { Banner } from '../../../shared/components/Notice';
import { SummaryCount } from '../../../shared/components/SummaryPanel';
import { useStackNavigation } from '../../../shared/navigation/routes';
import { joinDetails } from '../../../shared/utils/text';
import { isOpen } from '../services/requests';
import { useAgeDescription, useRequests } from '../viewmodels/useRequests';

export function AdminCount(): ReactNode {
  const { t } = useTranslation('stopWork');
  const navigation = useStackNavigation();
  return (
    <SummaryCount
      count={useRequests().filter(isOpen).length}
      label={t('shortTitle')}
      tone="danger"
      onPress={() => navigation.navigate('StopWorkList')}
    />
  );
}

export function AdminTile(): ReactNode {
  const { t } = useTranslation('stopWork');
  const navigation = useStackNavigation();
  return (
    <CountTile
      icon="alert-octagon"
      count={useRequests().filter(isOpen).length}
      label={t('tileLabel')}
      onPress={() => navigation.navigate('StopWorkList')}
    />
  );
}

/** Describes the most urgent open request. It opens the inbox when there are several. */
export function AdminBanner(): ReactNode {
  const { t } = useTranslation('stopWork');
  const navigation = useStackNavigation();
  const describeAge = useAgeDescription();
  const openRequests = useRequests().filter(isOpen);
  const [request] = openRequests;
  if (!request) {
    return null;
  }
  const isOnlyRequest = openRequests.length === 1;
  return (
    <Banner
      tone="danger"
      icon="alert-octagon"
      title={isOnlyRequest ? t('title') : t('openRequests', { requestCount: openRequests.length })}
      message={joinDetails(
        request.location,
        request.status === 'sent' ? describeAge(request) : t(`status.${request.status}`),
      )}
      onPress={() =>
        isOnlyRequest
          ? navigation.navigate('StopWorkDetail', { requestId: request.id })
          : navigation.navigate('StopWorkList')
      }
    />
  );
}

import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import type { RecordOf } from '../../../shared/api/types';
import { useDevice } from '../../../shared/device/DeviceContext';
import type { AlertPresenter } from '../../../shared/feature/feature';
import { useFeatures } from '../../../shared/feature/Slot';
import { openDestination } from '../../../shared/navigation/openDestination';
import { useStackNavigation } from '../../../shared/navigation/routes';
import { useApi, useSite } from '../../../shared/session/SessionContext';
import { useFeedState, useRecords, type LoadState } from '../../../shared/sync/useRecords';
import { sortBy } from '../../../shared/utils/collections';
import { onForeground } from '../../../shared/utils/onForeground';
import { findAlertPresenter } from '../services/alertPresenters';

export interface AlertItem {
  alert: RecordOf<'alert'>;
  presenter: AlertPresenter;
  /** Unread when the list opened. */
  isNew: boolean;
}

interface AlertsViewModel {
  items: AlertItem[];
  loadState: LoadState;
  areNotificationsDenied: boolean;
  openAlert(item: AlertItem): void;
  openAppSettings(): void;
}

export function useAlertsViewModel(): AlertsViewModel {
  const { notifier, launcher } = useDevice();
  const api = useApi();
  const features = useFeatures();
  const navigation = useStackNavigation();
  const isFocused = useIsFocused();
  const { siteId, role } = useSite();
  const alerts = useRecords('alert');
  const [initiallyReadIds] = useState(
    () => new Set(alerts.filter(alert => alert.readAt).map(alert => alert.id)),
  );
  const [isPermitted, setIsPermitted] = useState(true);
  const throughVersion = Math.max(
    0,
    ...alerts.filter(alert => !alert.readAt).map(alert => alert.version),
  );

  useEffect(() => {
    if (isFocused && throughVersion > 0) {
      // Offline, the alerts stay unread until the list is opened again.
      api.post('/alerts/read', { body: { siteId, throughVersion } }).catch(() => undefined);
    }
  }, [api, isFocused, siteId, throughVersion]);

  useEffect(() => {
    const checkPermission = (): void => void notifier.requestPermission().then(setIsPermitted);
    checkPermission();
    return onForeground(checkPermission);
  }, [notifier]);

  return {
    items: sortBy(alerts, alert => alert.createdAt, 'desc').flatMap(alert => {
      const presenter = findAlertPresenter(features, alert.kind);
      return presenter ? [{ alert, presenter, isNew: !initiallyReadIds.has(alert.id) }] : [];
    }),
    loadState: useFeedState(),
    areNotificationsDenied: !isPermitted,
    openAlert: ({ alert, presenter }) =>
      openDestination(navigation, presenter.getDestination(alert, role)),
    openAppSettings: () => void launcher.openAppSettings(),
  };
}

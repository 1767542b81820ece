import { NavigationContainerRefContext } from '@react-navigation/native';
import i18next from 'i18next';
import { useContext, useEffect } from 'react';
import { useDevice } from '../../../shared/device/DeviceContext';
import { useFeatures } from '../../../shared/feature/Slot';
import { openDestination } from '../../../shared/navigation/openDestination';
import {
  useAccount,
  useSession,
  useSite,
  useUserServices,
} from '../../../shared/session/SessionContext';
import { findAlertPresenter } from '../services/alertPresenters';
import { watchAlerts } from '../services/watchAlerts';

function useNotificationDisplay(): void {
  const { notifier } = useDevice();
  const features = useFeatures();
  const services = useUserServices();
  const { memberships } = useAccount();

  // The alert list shows every alert, so a denied or failed notification loses nothing.
  useEffect(() => void notifier.requestPermission().catch(() => false), [notifier]);
  useEffect(() => {
    const subscriptions = memberships.map(({ siteId }) =>
      watchAlerts(services, siteId, alert => {
        const presenter = findAlertPresenter(features, alert.kind);
        if (presenter) {
          const isUrgent = presenter.isUrgent ?? false;
          const channelName = i18next.t(isUrgent ? 'alerts:urgentChannel' : 'alerts:normalChannel');
          notifier
            .showNotification({
              ...presenter.describeAlert(alert, services.cache),
              siteId,
              alertId: alert.id,
              isUrgent,
              channelName,
            })
            .catch(() => undefined);
        }
      }),
    );
    return () => subscriptions.forEach(unsubscribe => unsubscribe());
  }, [features, memberships, notifier, services]);
}

function useNotificationPress(): void {
  const { notifier } = useDevice();
  const features = useFeatures();
  const navigation = useContext(NavigationContainerRefContext);
  const session = useSession();
  const { cache } = useUserServices();
  const { memberships } = useAccount();
  const currentSiteId = useSite().siteId;

  useEffect(
    () =>
      notifier.onNotificationPress(({ siteId, alertId }) => {
        const alert = cache.getRecord(siteId, 'alert', alertId);
        const role = memberships.find(membership => membership.siteId === siteId)?.role;
        const destination =
          alert && role && findAlertPresenter(features, alert.kind)?.getDestination(alert, role);
        if (destination && siteId !== currentSiteId) {
          void session.selectSite(siteId, destination);
        } else if (destination && navigation) {
          openDestination(navigation, destination);
        }
      }),
    [cache, currentSiteId, features, memberships, navigation, notifier, session],
  );
}

/** Shows new alerts of all the user's sites as notifications, and opens the one that is tapped. */
export function AlertNotifications(): null {
  useNotificationDisplay();
  useNotificationPress();
  return null;
}

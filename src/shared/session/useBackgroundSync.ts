import { useEffect } from 'react';
import { useDevice } from '../device/DeviceContext';
import { onForeground } from '../utils/onForeground';
import { SECOND_MS } from '../utils/siteTime';
import { useAccount, useSession, useUserServices } from './SessionContext';

const PULL_INTERVAL_MS = 30 * SECOND_MS;

/** Runs the queue and the feed on launch, foreground, reconnect, push messages and a timer. */
export function useBackgroundSync(): void {
  const { networkStatus, pushGateway } = useDevice();
  const session = useSession();
  const { token, queue, feed } = useUserServices();
  const { memberships } = useAccount();

  useEffect(() => {
    function pullSites(): void {
      memberships.forEach(({ siteId }) => void feed.pullSite(siteId));
    }
    function syncEverything(): void {
      queue.retryNow();
      pullSites();
      // Offline, the stored account stays in use.
      session.refreshAccount().catch(() => undefined);
    }

    syncEverything();
    const timer = setInterval(pullSites, PULL_INTERVAL_MS);
    let wasOnline = true;
    const subscriptions = [
      onForeground(syncEverything),
      networkStatus.subscribe(isOnline => {
        if (isOnline && !wasOnline) {
          syncEverything();
        } else if (!isOnline) {
          // The failed pull is what makes the screens say that they are offline.
          pullSites();
        }
        wasOnline = isOnline;
      }),
      pushGateway.onMessage(message =>
        'siteId' in message ? void feed.pullSite(message.siteId) : syncEverything(),
      ),
    ];
    return () => {
      clearInterval(timer);
      subscriptions.forEach(unsubscribe => unsubscribe());
    };
  }, [feed, memberships, networkStatus, pushGateway, queue, session]);

  useEffect(() => {
    let unregister = pushGateway.register(token);
    // A suspended phone loses its socket without an event, and should not wait for the backoff.
    function reconnectSocket(): void {
      unregister();
      unregister = pushGateway.register(token);
    }
    let wasOnline = true;
    const subscriptions = [
      onForeground(reconnectSocket),
      networkStatus.subscribe(isOnline => {
        if (isOnline && !wasOnline) {
          reconnectSocket();
        }
        wasOnline = isOnline;
      }),
    ];
    return () => {
      subscriptions.forEach(unsubscribe => unsubscribe());
      unregister();
    };
  }, [networkStatus, pushGateway, token]);
}

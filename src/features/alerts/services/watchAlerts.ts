import type { RecordOf } from '../../../shared/api/types';
import type { UserServices } from '../../../shared/session/userServices';

/**
 * Calls `onAlert` once for each unread alert that arrives after the site's first sync. Alerts that
 * are already cached arrived, and were reported, in an earlier run.
 */
export function watchAlerts(
  { cache, feed }: UserServices,
  siteId: string,
  onAlert: (alert: RecordOf<'alert'>) => void,
): () => void {
  const alerts = cache.observeRecords(siteId, 'alert');
  const knownIds = new Set(alerts.getValue().map(alert => alert.id));
  return alerts.subscribe(() => {
    const hasSynced = feed.observeState(siteId).getValue().position !== undefined;
    for (const alert of alerts.getValue()) {
      if (hasSynced && !alert.readAt && !knownIds.has(alert.id)) {
        onAlert(alert);
      }
      knownIds.add(alert.id);
    }
  });
}

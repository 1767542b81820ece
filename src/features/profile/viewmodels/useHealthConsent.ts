import { useDevice } from '../../../shared/device/DeviceContext';
import { useSite } from '../../../shared/session/SessionContext';
import { useEnqueue, useQueuedWrites } from '../../../shared/sync/useQueue';
import { useOwnMember } from '../../../shared/sync/useRecords';
import { getHealthConsentTime, HEALTH_CONSENT_VERSION } from '../services/healthConsent';

export function useHealthConsentTime(): string | null {
  return getHealthConsentTime(useOwnMember(), useQueuedWrites('/profile/health-consent'));
}

/** Counts a consent that is still in the queue. */
export function useHasHealthConsent(): boolean {
  return useHealthConsentTime() !== null;
}

/** The write shares the attendance sequence, so it reaches the server before a later check-in. */
export function useSaveHealthConsent(): (isGiven: boolean) => Promise<unknown> {
  const enqueue = useEnqueue();
  const { clock } = useDevice();
  const { siteId } = useSite();
  return isGiven =>
    enqueue('/profile/health-consent', {
      body: {
        siteId,
        healthConsentVersion: isGiven ? HEALTH_CONSENT_VERSION : null,
        occurredAt: clock.now().toISOString(),
      },
      recordType: 'member',
      sequenceKey: 'attendance',
    });
}

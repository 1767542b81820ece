import type { RecordOf } from '../../../shared/api/types';
import type { QueuedWriteOf } from '../../../shared/sync/queuedWrite';

/** Raise it, here and on the server, when the meaning of the consent text changes. */
export const HEALTH_CONSENT_VERSION = 1;

/** Returns when consent was given, or null. The newest pending decision overrides the server's. */
export function getHealthConsentTime(
  member: RecordOf<'member'> | undefined,
  writes: QueuedWriteOf<'/profile/health-consent'>[],
): string | null {
  const decision = writes.filter(write => !write.refusalCode).at(-1)?.body;
  if (decision) {
    return decision.healthConsentVersion === null ? null : decision.occurredAt;
  }
  return member?.healthConsentAt ?? null;
}

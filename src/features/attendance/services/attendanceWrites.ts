import type { ErrorCode } from '../../../shared/api/ApiError';
import type { Enqueue } from '../../../shared/sync/useQueue';
import type { EnqueuedWrite } from '../../../shared/sync/WriteQueue';
import { createId } from '../../../shared/utils/ids';
import { SECOND_MS } from '../../../shared/utils/siteTime';
import {
  getActivePhraseKey,
  toHealthAnswer,
  toInjuryAnswer,
  type Declaration,
} from './declaration';
import type { DeclarationKind, ScanDirection } from './types';

/** How long a screen waits for the server before it shows "Pending sync". */
export const OUTCOME_TIMEOUT_MS = 3 * SECOND_MS;

/** Shared with the health-data consent, which must reach the server before any answer. */
const SEQUENCE_KEY = 'attendance';

/** With these refusals the server has kept whatever the scan adds, so the phone need not. */
const SCAN_REFUSAL_CODES: ErrorCode[] = [
  'invalid_site_code',
  'already_checked_in',
  'already_checked_out',
  'not_checked_in',
  'health_consent_required',
];

export function isKeptByServer(code: ErrorCode | undefined): boolean {
  return code !== undefined && SCAN_REFUSAL_CODES.includes(code);
}

interface NewDeclaration {
  siteId: string;
  occurredAt: string;
  declaration: Declaration;
}

export function enqueueScan(
  enqueue: Enqueue,
  direction: ScanDirection,
  { declaration, replacesId, ...scan }: NewDeclaration & { qrPayload: string; replacesId?: string },
): Promise<EnqueuedWrite> {
  const options = { recordType: 'attendance', sequenceKey: SEQUENCE_KEY, replacesId } as const;
  if (direction === 'checkOut') {
    const body = { ...scan, ...toInjuryAnswer(declaration), injured: !!declaration.isPositive };
    return enqueue('/attendance/check-out', { ...options, body });
  }
  const healthStatus = declaration.isPositive ? 'abnormal' : 'normal';
  const body = { id: createId(), ...scan, ...toHealthAnswer(declaration), healthStatus } as const;
  return enqueue('/attendance/check-in', { ...options, body });
}

export function enqueueHealthReport(
  enqueue: Enqueue,
  kind: DeclarationKind,
  { declaration, ...report }: NewDeclaration,
): Promise<EnqueuedWrite> {
  const { note, injuryPart } = declaration;
  return enqueue('/health-flags', {
    recordType: 'healthFlag',
    sequenceKey: SEQUENCE_KEY,
    isUrgent: true,
    body: {
      id: createId(),
      ...report,
      kind,
      note,
      injuryPart,
      phraseKey: getActivePhraseKey(declaration),
    },
  });
}

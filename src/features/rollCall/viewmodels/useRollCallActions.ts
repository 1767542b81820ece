import { useDevice } from '../../../shared/device/DeviceContext';
import { useSite } from '../../../shared/session/SessionContext';
import { useEnqueue } from '../../../shared/sync/useQueue';
import { createId } from '../../../shared/utils/ids';
import { useOnSiteUserIds } from '../../attendance';
import {
  END_PATH,
  MARK_PATH,
  START_PATH,
  type RollCall,
  type RollCallKind,
} from '../services/rollCalls';
import type { EntryStatus } from '../services/roster';

/** Long enough that a prompt answer never shows "Nobody has been alerted yet". */
const DELIVERY_TIMEOUT_MS = 1000;

interface RollCallActions {
  /** With `openRollCall`, raises its alarm again as `kind`. Resolves to the id of the start. */
  startRollCall(kind: RollCallKind, openRollCall?: RollCall): Promise<string>;
  markMember(rollCall: RollCall, userId: string, status: EntryStatus): Promise<void>;
  endRollCall(rollCall: RollCall): Promise<void>;
}

/** The id under which the server will know the roll call when it gets the next queued write. */
function getStartId({ id, queuedStart }: RollCall): string {
  return queuedStart?.body.id ?? id;
}

/**
 * A drill that the server has is made real by a new start. That start joins the drill, or, if
 * another administrator has ended it, becomes a roll call that later marks can name.
 */
function selectStartId(kind: RollCallKind, openRollCall?: RollCall): string {
  const isRepeat = openRollCall && (openRollCall.queuedStart || openRollCall.kind === kind);
  return isRepeat ? getStartId(openRollCall) : createId();
}

export function useRollCallActions(): RollCallActions {
  const { clock } = useDevice();
  const { siteId } = useSite();
  const enqueue = useEnqueue();
  const onSiteUserIds = useOnSiteUserIds();
  const options = { isUrgent: true, sequenceKey: `rollCall_${siteId}` };

  return {
    async startRollCall(kind, openRollCall) {
      const id = selectStartId(kind, openRollCall);
      const occurredAt = clock.now().toISOString();
      const write = await enqueue(START_PATH, {
        ...options,
        body: { id, siteId, occurredAt, kind, expectedUserIds: [...onSiteUserIds] },
        recordType: 'rollCall',
        replacesId: openRollCall?.queuedStart?.id,
      });
      await write.waitForOutcome(DELIVERY_TIMEOUT_MS);
      return id;
    },

    async markMember(rollCall, userId, status) {
      const occurredAt = clock.now().toISOString();
      await enqueue(MARK_PATH, {
        ...options,
        body: { siteId, occurredAt, rollCallId: getStartId(rollCall), userId, status },
        recordType: 'rollCallEntry',
      });
    },

    async endRollCall({ id, record, queuedStart, queuedExpectedUserIds }) {
      const occurredAt = clock.now().toISOString();
      const expectedUserIds = [...new Set([...queuedExpectedUserIds, ...onSiteUserIds])];
      if (queuedStart) {
        // The unsent start is replaced, or it would order an evacuation that is already over.
        await enqueue(START_PATH, {
          ...options,
          body: { ...queuedStart.body, expectedUserIds, endedAt: occurredAt },
          recordType: 'rollCall',
          replacesId: queuedStart.id,
        });
      }
      // A start that has ended joins nothing, so the roll call that it joined here needs its own end.
      if (!queuedStart || (record && !record.startIds.includes(queuedStart.body.id))) {
        await enqueue(END_PATH, {
          ...options,
          body: { siteId, occurredAt, rollCallId: id, expectedUserIds },
          recordType: 'rollCall',
        });
      }
    },
  };
}

import { useMemo } from 'react';
import { useRecords } from '../../../shared/sync/useRecords';
import { useNow, useToday } from '../../../shared/sync/useServerTime';
import { MINUTE_MS } from '../../../shared/utils/siteTime';
import { useDailyWorks } from '../../dailyWorks';
import { useMachineStatus } from '../../machinery';
import { useSignatureRequests } from '../../signatures';
import { useRequests } from '../../stopWork';
import { buildAttentionGroups } from '../services/groups';
import type { AttentionGroup } from '../services/types';

export function useAttentionGroups(): AttentionGroup[] {
  const now = useNow(MINUTE_MS);
  const today = useToday();
  const members = useRecords('member');
  const attendance = useRecords('attendance');
  const healthFlags = useRecords('healthFlag');
  const refusedScans = useRecords('refusedScan');
  const stopWorkRequests = useRequests();
  const signedDocuments = useRecords('signedDocument');
  const signatureRequests = useSignatureRequests();
  const todayWorks = useDailyWorks(today);
  const machineStatus = useMachineStatus();
  return useMemo(
    () =>
      buildAttentionGroups({
        now,
        today,
        members,
        attendance,
        healthFlags,
        refusedScans,
        stopWorkRequests,
        signedDocuments,
        signatureRequests,
        todayWorks,
        machineStatus,
      }),
    [
      now,
      today,
      members,
      attendance,
      healthFlags,
      refusedScans,
      stopWorkRequests,
      signedDocuments,
      signatureRequests,
      todayWorks,
      machineStatus,
    ],
  );
}

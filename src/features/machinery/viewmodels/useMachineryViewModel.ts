import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApi, useSite } from '../../../shared/session/SessionContext';
import { useFetchedRecords, type LoadState } from '../../../shared/sync/useRecords';
import { isBeforeSnapshot, useToday } from '../../../shared/sync/useServerTime';
import { addDays, formatChosenDate } from '../../../shared/utils/siteTime';
import type { InspectionDraft } from '../services/drafts';
import {
  getInspectionStatus,
  getOpenFailures,
  getPreviousMachines,
  type Inspection,
} from '../services/inspections';
import { useInspectionDrafts } from './useInspectionDrafts';
import { useInspections } from './useInspections';

interface MachineryViewModel {
  date: string;
  today: string;
  selectDate(date: string): void;
  loadState: LoadState;
  /** "Do not use" first, then drafts, then the other inspections. */
  rows: (Inspection | InspectionDraft)[];
  /** Open failures of earlier dates, when `date` is today. */
  earlierFailures: Inspection[];
  /** Absent when the last work day has no machine left to add. */
  previousMachines?: { label: string; addMachines(): void };
}

export function useMachineryViewModel(): MachineryViewModel {
  const { t } = useTranslation('machinery');
  const api = useApi();
  const { siteId } = useSite();
  const today = useToday();
  // Undefined follows today across midnight.
  const [selectedDate, setSelectedDate] = useState<string>();
  const date = selectedDate ?? today;
  const isToday = date === today;
  const inspections = useInspections();
  const { drafts, addDraft } = useInspectionDrafts();

  const fetchInspections = useCallback(
    async () => (await api.get('/machine-inspections', { query: { siteId, date } })).items,
    [api, siteId, date],
  );
  const loadState = useFetchedRecords(
    'machineInspection',
    isBeforeSnapshot(date, today) ? fetchInspections : null,
  );

  const submitted = inspections.filter(item => item.date === date);
  const rows = [
    ...submitted.filter(item => getInspectionStatus(item) === 'doNotUse'),
    ...(isToday ? drafts : []),
    ...submitted.filter(item => getInspectionStatus(item) !== 'doNotUse'),
  ];
  const machines = isToday ? getPreviousMachines(inspections, today, rows) : [];
  const previousDate = machines[0]?.date;

  return {
    date,
    today,
    selectDate: newDate => setSelectedDate(newDate < today ? newDate : undefined),
    loadState,
    rows,
    earlierFailures: isToday ? getOpenFailures(inspections).filter(item => item.date !== date) : [],
    previousMachines: previousDate
      ? {
          label: t(previousDate === addDays(today, -1) ? 'addYesterday' : 'addFromDate', {
            count: machines.length,
            date: formatChosenDate(previousDate, today),
          }),
          addMachines: () => machines.forEach(machine => addDraft(machine)),
        }
      : undefined,
  };
}

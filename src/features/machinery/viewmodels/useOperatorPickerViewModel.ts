import { useMemo, useState } from 'react';
import type { RecordOf } from '../../../shared/api/types';
import { useDraft } from '../../../shared/forms/useDraft';
import { useStackNavigation } from '../../../shared/navigation/routes';
import { useRecords } from '../../../shared/sync/useRecords';
import { sortBy } from '../../../shared/utils/collections';
import { joinDetails, toSearchKey } from '../../../shared/utils/text';
import { useListLabel } from '../../lists';
import { useInspections } from './useInspections';
import type { MachineValues } from './useMachineFormViewModel';

interface OperatorPickerViewModel {
  /** Recent operators and licence holders first, each group by name. */
  candidates: { member: RecordOf<'member'>; details: string }[];
  query: string;
  setQuery(query: string): void;
  selectOperator(userId: string): void;
}

export function useOperatorPickerViewModel(draftName: string): OperatorPickerViewModel {
  const navigation = useStackNavigation();
  const members = useRecords('member');
  const inspections = useInspections();
  const getJobLabel = useListLabel('jobs');
  const getCrewLabel = useListLabel('crews');
  const [, saveFormDraft] = useDraft<Partial<MachineValues>>(draftName);
  const [query, setQuery] = useState('');

  const candidates = useMemo(() => {
    const operatorIds = new Set(inspections.map(item => item.operatorUserId));
    return sortBy(
      members.filter(member => !member.removedAt && member.name !== ''),
      member => `${member.licenseExpiry || operatorIds.has(member.userId) ? 0 : 1}${member.name}`,
    ).map(member => {
      const { name, lowerJob, crew } = member;
      const details = joinDetails(lowerJob && getJobLabel(lowerJob), crew && getCrewLabel(crew));
      return {
        member,
        details,
        searchKey: toSearchKey(joinDetails(name, details, lowerJob, crew)),
      };
    });
  }, [members, inspections, getJobLabel, getCrewLabel]);
  const queryKey = toSearchKey(query);

  return {
    candidates: candidates.filter(({ searchKey }) => searchKey.includes(queryKey)),
    query,
    setQuery,
    selectOperator(operatorUserId) {
      saveFormDraft(values => ({ ...values, operatorUserId }));
      navigation.goBack();
    },
  };
}

import { useMemo, useState } from 'react';
import type { RecordOf } from '../../../shared/api/types';
import { useDraft } from '../../../shared/forms/useDraft';
import { useStackNavigation } from '../../../shared/navigation/routes';
import { useRecords } from '../../../shared/sync/useRecords';
import { sortBy } from '../../../shared/utils/collections';
import { joinDetails } from '../../../shared/utils/text';
import { useSearchMatcher } from '../../../shared/utils/useSearchMatcher';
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
      const { lowerJob, crew } = member;
      const details = joinDetails(lowerJob && getJobLabel(lowerJob), crew && getCrewLabel(crew));
      return { member, details };
    });
  }, [members, inspections, getJobLabel, getCrewLabel]);
  const matchesSearch = useSearchMatcher(query);

  return {
    candidates: candidates.filter(({ member, details }) =>
      matchesSearch([member.name, details, member.lowerJob, member.crew]),
    ),
    query,
    setQuery,
    selectOperator(operatorUserId) {
      saveFormDraft(values => ({ ...values, operatorUserId }));
      navigation.goBack();
    },
  };
}

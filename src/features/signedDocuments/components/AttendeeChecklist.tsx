import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '../../../shared/components/Section';
import { addUserIds, removeUserIds } from '../services/members';
import { useMemberFilter } from '../viewmodels/useMemberFilter';
import { MemberList } from './MemberList';

interface Props {
  selectedIds: string[];
  signedIds?: ReadonlySet<string>;
  onChange(selectedIds: string[]): void;
  footer: ReactNode;
}

export function AttendeeChecklist({ selectedIds, signedIds, onChange, footer }: Props): ReactNode {
  const { t } = useTranslation('signedDocuments');
  const selected = new Set(selectedIds);
  const [initialIds] = useState(selected);
  const memberFilter = useMemberFilter(initialIds);
  const listedIds = memberFilter.members.map(member => member.userId);

  /** Selects all of `userIds`, or deselects them when all are selected. */
  function toggleMembers(userIds: string[]): void {
    onChange(
      userIds.every(userId => selected.has(userId))
        ? removeUserIds(selectedIds, userIds)
        : addUserIds(selectedIds, userIds),
    );
  }

  const areAllSelected = listedIds.every(userId => selected.has(userId));
  return (
    <MemberList
      title={t('attendees')}
      subtitle={t('selectedCount', { selectedCount: selected.size })}
      memberFilter={memberFilter}
      role="checkbox"
      selectedIds={selected}
      signedIds={signedIds}
      onPressMember={userId => toggleMembers([userId])}
      listHeader={
        listedIds.length > 0 && (
          <Section
            title={t('listedCount', { listedCount: listedIds.length })}
            action={{
              label: t(areAllSelected ? 'deselectAll' : 'selectAll'),
              onPress: () => toggleMembers(listedIds),
            }}
          />
        )
      }
      footer={footer}
    />
  );
}

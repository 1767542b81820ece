import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Avatar } from '../../../shared/components/Avatar';
import { FilterChips } from '../../../shared/components/Chip';
import { ListContainer } from '../../../shared/components/containers/ListContainer';
import type { ScreenFrameProps } from '../../../shared/components/containers/ScreenFrame';
import { Icon } from '../../../shared/components/Icon';
import { NoMatchesMessage } from '../../../shared/components/NoMatchesMessage';
import { Pill } from '../../../shared/components/Pill';
import { RowContent } from '../../../shared/components/Row';
import { SearchField } from '../../../shared/components/SearchField';
import { Touchable } from '../../../shared/components/Touchable';
import { getDisplayName } from '../../../shared/i18n/displayName';
import { useFeedState } from '../../../shared/sync/useRecords';
import { colors, radius, spacing } from '../../../shared/theme';
import { joinDetails } from '../../../shared/utils/text';
import { useListLabel } from '../../lists';
import type { Member } from '../services/members';
import type { MemberFilter } from '../viewmodels/useMemberFilter';

interface OptionContentProps {
  member: Member;
  isSelected: boolean;
  isOnSite: boolean;
  hasSigned: boolean;
}

const OptionContent = memo(function OptionContent({
  member,
  isSelected,
  isOnSite,
  hasSigned,
}: OptionContentProps): ReactNode {
  const { t } = useTranslation('signedDocuments');
  const getJobLabel = useListLabel('jobs');
  const getCrewLabel = useListLabel('crews');
  const mark = (
    <Icon
      name={isSelected ? 'check-circle' : 'circle'}
      size={26}
      color={isSelected ? colors.action : colors.inputBorder}
    />
  );
  return (
    <RowContent
      title={getDisplayName(member.name)}
      subtitle={joinDetails(
        member.role === 'admin'
          ? t('administrator')
          : member.lowerJob && getJobLabel(member.lowerJob),
        member.crew && getCrewLabel(member.crew),
        isOnSite && t('onSite'),
      )}
      leading={<Avatar name={member.name} tone={isOnSite ? 'info' : 'neutral'} />}
      trailing={hasSigned ? <Pill tone="success" icon="check" label={t('hasSigned')} /> : mark}
    />
  );
});

interface Props extends ScreenFrameProps {
  memberFilter: MemberFilter;
  role: 'checkbox' | 'radio';
  selectedIds: ReadonlySet<string>;
  /** These members cannot be deselected. */
  signedIds?: ReadonlySet<string>;
  onPressMember(userId: string): void;
  listHeader?: ReactNode;
}

/** A searchable list of members to choose from. */
export function MemberList({
  memberFilter,
  role,
  selectedIds,
  signedIds,
  onPressMember,
  ...frame
}: Props): ReactNode {
  const { t } = useTranslation('signedDocuments');
  const { members, onSiteUserIds, searchText, setSearchText, filterOptions, filter, setFilter } =
    memberFilter;
  return (
    <ListContainer
      {...frame}
      hasSyncBanner={false}
      toolbar={
        <>
          <SearchField label={t('searchMembers')} value={searchText} onChangeText={setSearchText} />
          <FilterChips options={filterOptions} value={filter} onChange={setFilter} />
        </>
      }
      items={members}
      searchText={searchText}
      getKey={member => member.id}
      renderItem={member => {
        const isSelected = selectedIds.has(member.userId);
        const hasSigned = signedIds?.has(member.userId) ?? false;
        return (
          <Touchable
            role={role}
            aria-checked={isSelected}
            disabled={hasSigned}
            onPress={() => onPressMember(member.userId)}
            style={[styles.option, isSelected && styles.selected]}
          >
            <OptionContent
              member={member}
              isSelected={isSelected}
              isOnSite={onSiteUserIds.has(member.userId)}
              hasSigned={hasSigned}
            />
          </Touchable>
        );
      }}
      loadState={useFeedState()}
      emptyState={<NoMatchesMessage />}
    />
  );
}

const styles = StyleSheet.create({
  option: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.action, backgroundColor: colors.actionTint },
});

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/Button';
import { ButtonRow } from '../../../shared/components/ButtonRow';
import { FilterChips } from '../../../shared/components/Chip';
import { ListContainer } from '../../../shared/components/containers/ListContainer';
import { NoMatchesMessage } from '../../../shared/components/NoMatchesMessage';
import { SearchField } from '../../../shared/components/SearchField';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { useSite } from '../../../shared/session/SessionContext';
import { useFeedState } from '../../../shared/sync/useRecords';
import { useToday } from '../../../shared/sync/useServerTime';
import { MemberCard } from '../components/MemberCard';
import { useMembersViewModel } from '../viewmodels/useMembersViewModel';

export function MembersScreen({ navigation }: ScreenProps<'Members'>): ReactNode {
  const { t } = useTranslation('members');
  const model = useMembersViewModel();
  const today = useToday();
  return (
    <ListContainer
      title={t('title')}
      subtitle={useSite().siteName}
      loadState={useFeedState()}
      toolbar={
        <>
          <SearchField
            label={t('search')}
            value={model.searchText}
            onChangeText={model.setSearchText}
          />
          <FilterChips
            options={model.filterOptions}
            value={model.filter}
            onChange={model.setFilter}
          />
        </>
      }
      items={model.items}
      searchText={model.searchText}
      getKey={item => item.member.id}
      renderItem={item => <MemberCard member={item.member} details={item.details} today={today} />}
      emptyState={<NoMatchesMessage />}
      footer={
        <ButtonRow
          secondary={
            <Button
              label={t('add.title')}
              variant="secondary"
              onPress={() => navigation.navigate('AddMember')}
            />
          }
        >
          <Button
            label={t('invite')}
            icon="user-plus"
            onPress={() => navigation.navigate('Invites')}
          />
        </ButtonRow>
      }
    />
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../../shared/components/Avatar';
import { Card } from '../../../shared/components/Card';
import { ListContainer } from '../../../shared/components/containers/ListContainer';
import { NoMatchesMessage } from '../../../shared/components/NoMatchesMessage';
import { Pill } from '../../../shared/components/Pill';
import { RowContent } from '../../../shared/components/Row';
import { SearchField } from '../../../shared/components/SearchField';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { useFeedState } from '../../../shared/sync/useRecords';
import { useToday } from '../../../shared/sync/useServerTime';
import { getLicenseStatus, LicenseNotice } from '../../credentials';
import { useOperatorPickerViewModel } from '../viewmodels/useOperatorPickerViewModel';

export function OperatorPickerScreen({ route }: ScreenProps<'OperatorPicker'>): ReactNode {
  const { t } = useTranslation('machinery');
  const today = useToday();
  const { candidates, query, setQuery, selectOperator } = useOperatorPickerViewModel(
    route.params.draftName,
  );
  return (
    <ListContainer
      title={t('operator')}
      hasSyncBanner={false}
      loadState={useFeedState()}
      toolbar={<SearchField label={t('searchOperator')} value={query} onChangeText={setQuery} />}
      items={candidates}
      searchText={query}
      getKey={({ member }) => member.id}
      renderItem={({ member, details }) => (
        <Card onPress={() => selectOperator(member.userId)}>
          <RowContent
            title={member.name}
            subtitle={details}
            leading={<Avatar name={member.name} />}
            trailing={
              getLicenseStatus(member, today) === 'valid' && (
                <Pill tone="success" icon="check" label={t('licensed')} />
              )
            }
          />
          <LicenseNotice member={member} today={today} />
        </Card>
      )}
      emptyState={<NoMatchesMessage />}
    />
  );
}

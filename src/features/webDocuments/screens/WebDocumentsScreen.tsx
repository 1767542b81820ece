import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FilterChips } from '../../../shared/components/Chip';
import { ListContainer } from '../../../shared/components/containers/ListContainer';
import { DateButton } from '../../../shared/components/DateButton';
import { Notice } from '../../../shared/components/Notice';
import { SearchField } from '../../../shared/components/SearchField';
import { Section } from '../../../shared/components/Section';
import { ThemedText } from '../../../shared/components/ThemedText';
import { formatDate } from '../../../shared/utils/siteTime';
import { DocumentCard } from '../components/DocumentCard';
import { DocumentListEmptyState } from '../components/DocumentListEmptyState';
import type { DocumentListItem } from '../services/documentList';
import type { DocumentKind } from '../services/documents';
import { useWebDocumentsViewModel } from '../viewmodels/useWebDocumentsViewModel';

export function WebDocumentsScreen(): ReactNode {
  const { t } = useTranslation(['webDocuments', 'common']);
  const model = useWebDocumentsViewModel();
  const { today, filter, updateFilter } = model;

  function renderDocument({ document, headingDate }: DocumentListItem): ReactElement {
    const card = <DocumentCard document={document} />;
    if (!headingDate || filter.date) {
      return card;
    }
    const heading = headingDate === today ? t('common:today') : formatDate(headingDate, 'withYear');
    return <Section title={heading}>{card}</Section>;
  }

  const toolbar = (
    <>
      <SearchField
        label={t('search')}
        value={filter.searchText}
        onChangeText={searchText => updateFilter({ searchText })}
      />
      <FilterChips<DocumentKind | null>
        options={[
          { value: null, label: t('common:all') },
          { value: 'workPlan', label: t('kinds.workPlan') },
          { value: 'riskAssessment', label: t('kinds.riskAssessment') },
        ]}
        value={filter.kind}
        onChange={kind => updateFilter({ kind })}
      />
    </>
  );

  return (
    <ListContainer
      title={t('title')}
      subtitle={t('subtitle')}
      headerActions={
        <DateButton date={filter.date ?? today} onChange={date => updateFilter({ date })} />
      }
      toolbar={model.hasDocuments && toolbar}
      listHeader={
        filter.date && (
          <Notice
            tone="info"
            icon="calendar"
            text={t('validOn', { date: formatDate(filter.date, 'withYear') })}
            action={{ label: t('allDates'), onPress: () => updateFilter({ date: null }) }}
          />
        )
      }
      items={model.items}
      searchText={filter.searchText}
      getKey={item => item.document.id}
      renderItem={renderDocument}
      listFooter={
        !filter.date && (
          <ThemedText variant="secondary" align="center">
            {t('olderHint')}
          </ThemedText>
        )
      }
      loadState={model.loadState}
      emptyState={<DocumentListEmptyState model={model} />}
    />
  );
}

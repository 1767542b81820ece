import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/Button';
import { ConfirmDialog } from '../../../shared/components/ConfirmDialog';
import { ListContainer } from '../../../shared/components/containers/ListContainer';
import { NoMatchesMessage } from '../../../shared/components/NoMatchesMessage';
import { Notice } from '../../../shared/components/Notice';
import { SearchField } from '../../../shared/components/SearchField';
import { Section } from '../../../shared/components/Section';
import { StateMessage } from '../../../shared/components/StateMessage';
import type { RollCall } from '../services/rollCalls';
import { useBoardViewModel } from '../viewmodels/useBoardViewModel';
import { BoardNotices } from './BoardNotices';
import { BoardSummary } from './BoardSummary';
import { GroupFilters } from './GroupFilters';
import { PersonCard } from './PersonCard';
import { formatPeriod } from './RollCallCard';

export function Board({ rollCall }: { rollCall: RollCall }): ReactNode {
  const { t } = useTranslation('rollCall');
  const { items, counts, query, ...viewModel } = useBoardViewModel(rollCall);
  const [isEndDialogOpen, setIsEndDialogOpen] = useState(false);
  const isOpen = !rollCall.endedAt;
  // An older roll call's entries are fetched. Until then, every count would wrongly read 0.
  const hasCounts = viewModel.loadState.isLoaded || Object.values(counts).some(count => count > 0);
  const unconfirmedCount = counts.missing + counts.needsHelp;

  const listHeader = hasCounts && (
    <>
      {isOpen && <BoardNotices rollCall={rollCall} />}
      <SearchField
        label={t('board.search')}
        value={query.searchText}
        onChangeText={viewModel.setSearchText}
      />
      <GroupFilters
        counts={counts}
        value={query.searchText ? null : query.filter}
        onChange={viewModel.setFilter}
      />
      {query.filter === 'unknown' && !query.searchText && (
        <Notice tone="neutral" icon="help-circle" text={t('board.unknownHelp')} />
      )}
    </>
  );
  const emptyState =
    query.filter === 'missing' && !query.searchText ? (
      <StateMessage
        icon="check"
        tone="success"
        title={t('board.nobodyMissingTitle')}
        message={t('board.nobodyMissingMessage')}
      />
    ) : (
      <NoMatchesMessage />
    );

  return (
    <>
      <ListContainer
        title={t(`kind.${rollCall.kind}`)}
        subtitle={formatPeriod(rollCall)}
        headerSummary={hasCounts && <BoardSummary counts={counts} isOpen={isOpen} />}
        footer={
          isOpen && <Button label={t('end.button')} onPress={() => setIsEndDialogOpen(true)} />
        }
        listHeader={listHeader}
        items={items}
        searchText={query.searchText}
        getKey={item => item.key}
        renderItem={item =>
          'heading' in item ? (
            <Section title={item.heading} />
          ) : (
            <PersonCard person={item.person} isOpen={isOpen} onMark={viewModel.markPerson} />
          )
        }
        loadState={viewModel.loadState}
        emptyState={emptyState}
      />
      {isEndDialogOpen && (
        <ConfirmDialog
          icon="flag"
          tone={unconfirmedCount > 0 ? 'danger' : 'info'}
          title={t('end.title')}
          message={t('end.message')}
          confirmLabel={t('end.button')}
          onConfirm={viewModel.endRollCall}
          onClose={() => setIsEndDialogOpen(false)}
        >
          {unconfirmedCount > 0 && (
            <Notice
              tone="danger"
              icon="alert-triangle"
              text={t('end.unconfirmedWarning', { personCount: unconfirmedCount })}
            />
          )}
        </ConfirmDialog>
      )}
    </>
  );
}

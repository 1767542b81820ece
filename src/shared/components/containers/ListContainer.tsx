import { useDeferredValue, type ReactElement, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import type { LoadState } from '../../sync/useRecords';
import { spacing } from '../../theme';
import { LoadingState } from '../LoadingState';
import { contentStyle, ScreenFrame, type ScreenFrameProps } from './ScreenFrame';
import { useRefreshControl } from './useRefreshControl';

/** About one screen of rows. */
const INITIAL_ROW_COUNT = 8;
/** The rows that fit between a search field and the keyboard. */
const SEARCH_ROW_COUNT = 5;

interface Props<Item> extends ScreenFrameProps {
  items: readonly Item[];
  getKey(item: Item): string;
  /** Return a memoized component for a long list. */
  renderItem(item: Item, index: number): ReactElement;
  /** The search that produced `items`. A change renders the first rows before the others. */
  searchText?: string;
  loadState: LoadState;
  /** A `StateMessage`. */
  emptyState: ReactElement;
  /** Search and filters, fixed above the list. */
  toolbar?: ReactNode;
  /** Content that scrolls with the list. */
  listHeader?: ReactNode;
  listFooter?: ReactNode;
}

function RowSeparator(): ReactNode {
  return <View style={styles.separator} />;
}

/** A virtualized list screen with its loading, failed, empty and offline states. */
export function ListContainer<Item>({
  items,
  getKey,
  renderItem,
  searchText,
  loadState,
  emptyState,
  toolbar,
  listHeader,
  listFooter,
  ...frame
}: Props<Item>): ReactNode {
  const refreshControl = useRefreshControl(loadState);
  // Otherwise each keystroke would replace every mounted row, most of them off screen.
  const isNewSearch = useDeferredValue(searchText) !== searchText;
  return (
    <ScreenFrame {...frame}>
      {toolbar ? <View style={styles.toolbar}>{toolbar}</View> : null}
      <FlatList
        data={isNewSearch ? items.slice(0, SEARCH_ROW_COUNT) : items}
        keyExtractor={getKey}
        renderItem={({ item, index }) => renderItem(item, index)}
        ItemSeparatorComponent={RowSeparator}
        ListHeaderComponent={listHeader ? <View style={styles.header}>{listHeader}</View> : null}
        ListFooterComponent={listFooter ? <View style={styles.footer}>{listFooter}</View> : null}
        ListEmptyComponent={
          loadState.isLoaded ? emptyState : <LoadingState loadState={loadState} />
        }
        refreshControl={refreshControl}
        contentContainerStyle={[contentStyle, styles.content, toolbar ? styles.underToolbar : null]}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        initialNumToRender={INITIAL_ROW_COUNT}
        windowSize={5}
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.lg,
    paddingBottom: spacing.sm,
  },
  underToolbar: { paddingTop: spacing.xs },
  // FlatList mounts every row when its window ends in a gap. A separator is part of its row.
  content: { gap: 0 },
  separator: { height: spacing.md },
  header: { gap: spacing.md, paddingBottom: spacing.md },
  footer: { gap: spacing.md, paddingTop: spacing.md },
});

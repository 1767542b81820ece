import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import type { LoadState } from '../../sync/useRecords';
import { LoadingState } from '../LoadingState';
import { contentStyle, ScreenFrame, type ScreenFrameProps } from './ScreenFrame';
import { useRefreshControl } from './useRefreshControl';

interface Props extends ScreenFrameProps {
  /** Adds pull to refresh, and the loading or failed state while there are no `children`. */
  loadState?: LoadState;
  /** Shown when `loadState` is loaded and there are no `children`, as for a deleted record. */
  emptyState?: ReactNode;
  children?: ReactNode;
}

/** A scrolling screen of cards. */
export function DetailContainer({ loadState, emptyState, children, ...frame }: Props): ReactNode {
  const refreshControl = useRefreshControl(loadState);
  const placeholder =
    loadState && !loadState.isLoaded ? <LoadingState loadState={loadState} /> : emptyState;
  return (
    <ScreenFrame {...frame}>
      <ScrollView
        contentContainerStyle={contentStyle}
        refreshControl={refreshControl}
        keyboardShouldPersistTaps="handled"
      >
        {children || placeholder}
      </ScrollView>
    </ScreenFrame>
  );
}

import type { ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import type { LoadState } from '../../sync/useRecords';
import { colors } from '../../theme';
import { useAction } from '../../utils/useAction';

export function useRefreshControl(
  loadState?: LoadState,
): ReactElement<RefreshControlProps> | undefined {
  const refresh = useAction(async () => loadState?.reload());
  return (
    loadState && (
      <RefreshControl
        refreshing={refresh.isRunning}
        onRefresh={refresh.run}
        colors={[colors.action]}
        tintColor={colors.action}
      />
    )
  );
}

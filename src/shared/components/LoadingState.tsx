import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { translateErrorCode } from '../i18n/errorMessages';
import type { LoadState } from '../sync/useRecords';
import { colors, radius, spacing } from '../theme';
import { useAction } from '../utils/useAction';
import { Button } from './Button';
import { Card } from './Card';
import { StateMessage } from './StateMessage';

const SKELETON_ROW_KEYS = [1, 2, 3, 4];

/** Stands in for content that is not cached: skeleton rows, or the error with a retry. */
export function LoadingState({ loadState }: { loadState: LoadState }): ReactNode {
  const { t } = useTranslation();
  const retry = useAction(loadState.reload);
  if (loadState.errorCode) {
    const isOffline = loadState.errorCode === 'offline';
    return (
      <StateMessage
        icon={isOffline ? 'wifi-off' : 'alert-circle'}
        tone={isOffline ? 'warning' : 'danger'}
        title={t('loadFailed')}
        message={translateErrorCode(loadState.errorCode)}
      >
        <Button label={t('retry')} icon="refresh-cw" onPress={retry.run} isBusy={retry.isRunning} />
      </StateMessage>
    );
  }
  return (
    <View accessible role="progressbar" aria-label={t('loading')} style={styles.rows}>
      {SKELETON_ROW_KEYS.map(key => (
        <Card key={key} style={styles.row}>
          <View style={styles.disc} />
          <View style={styles.lines}>
            <View style={[styles.line, styles.shortLine]} />
            <View style={styles.line} />
          </View>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center' },
  disc: { width: 44, height: 44, borderRadius: radius.pill, backgroundColor: colors.border },
  lines: { flex: 1, gap: spacing.sm },
  line: { width: '75%', height: 12, borderRadius: radius.pill, backgroundColor: colors.inset },
  shortLine: { width: '45%', backgroundColor: colors.border },
});

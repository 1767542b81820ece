import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme';

/** A narrow secondary action beside the main one, which takes the remaining width. */
export function ButtonRow({
  secondary,
  children,
}: {
  secondary: ReactNode;
  children: ReactNode;
}): ReactNode {
  return (
    <View style={styles.row}>
      {secondary}
      <View style={styles.main}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  main: { flexGrow: 1, flexBasis: 160 },
});

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, useTextColumnStyle } from '../theme';

/** A narrow secondary action beside the main one, which takes the remaining width. */
export function ButtonRow({
  secondary,
  children,
}: {
  secondary: ReactNode;
  children: ReactNode;
}): ReactNode {
  const columnStyle = useTextColumnStyle(140);
  return (
    <View style={styles.row}>
      <View style={styles.secondary}>{secondary}</View>
      <View style={[columnStyle, styles.main]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  // The ratio lets the secondary action grow only when it has a line to itself.
  secondary: { flexGrow: 1 },
  main: { flexGrow: 1000 },
});

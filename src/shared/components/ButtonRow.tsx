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
      {secondary}
      <View style={columnStyle}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});

import { createContext, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, useTextColumnStyle } from '../theme';

/** A `Button` in a row takes the row's height, which a label of two lines increases. */
export const IsInButtonRowContext = createContext(false);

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
      <IsInButtonRowContext value>
        <View style={styles.secondary}>{secondary}</View>
        <View style={[columnStyle, styles.main]}>{children}</View>
      </IsInButtonRowContext>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  // The ratio lets the secondary action grow only when it has a line to itself.
  secondary: { flexGrow: 1, minWidth: 88, maxWidth: '100%' },
  main: { flexGrow: 1000 },
});

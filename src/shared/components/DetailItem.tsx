import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ThemedText } from './ThemedText';

/** A read-only value under its label, for use inside a `Card`. */
export function DetailItem({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <View style={styles.item}>
      <ThemedText variant="secondary">{label}</ThemedText>
      <ThemedText>{value}</ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  item: { gap: 2 },
});

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { ThemedText } from './ThemedText';
import { spacing } from '../theme';

export function LocationLine({
  location,
  numberOfLines,
}: {
  location: string;
  numberOfLines?: number;
}): ReactNode {
  return (
    <View style={styles.line}>
      <Icon name="map-pin" size={14} />
      <ThemedText variant="secondary" numberOfLines={numberOfLines} style={styles.text}>
        {location}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  text: { flex: 1 },
});

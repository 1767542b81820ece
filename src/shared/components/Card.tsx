import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radius, spacing, tones, type Tone } from '../theme';
import { Touchable } from './Touchable';

interface Props {
  children: ReactNode;
  /** Draws the status strip on the left edge. */
  stripTone?: Tone;
  onPress?(): void;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, stripTone, onPress, style }: Props): ReactNode {
  const strip = stripTone && (
    <View style={[styles.strip, { backgroundColor: tones[stripTone].accent }]} />
  );
  const Container = onPress ? Touchable : View;
  return (
    <Container style={[styles.card, style]} {...(onPress && { onPress: () => onPress() })}>
      {strip}
      {children}
    </Container>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    overflow: 'hidden',
  },
  strip: { position: 'absolute', top: 0, bottom: 0, left: 0, width: 4 },
});

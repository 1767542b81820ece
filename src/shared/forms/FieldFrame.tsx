import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../components/Icon';
import { ThemedText } from '../components/ThemedText';
import { colors, radius, spacing, tones } from '../theme';
import { InvalidFieldAnchor } from './InvalidFieldAnchor';

export interface FieldProps {
  label: string;
  isRequired?: boolean;
  error?: string;
  hint?: string;
}

export function FieldError({ message }: { message: string }): ReactNode {
  return (
    <View style={styles.error} role="alert">
      <Icon name="alert-circle" size={16} color={tones.danger.text} />
      <ThemedText variant="label" color={tones.danger.text} style={styles.grow}>
        {message}
      </ThemedText>
    </View>
  );
}

/** A control's label, counter, hint and error. */
export function FieldFrame({
  label,
  isRequired,
  error,
  hint,
  counter,
  children,
}: FieldProps & { counter?: string; children: ReactNode }): ReactNode {
  return (
    <InvalidFieldAnchor isInvalid={!!error} style={styles.field}>
      <View style={styles.header}>
        <ThemedText variant="label" color={colors.textSecondary} style={styles.grow}>
          {label}
          {isRequired && (
            <ThemedText variant="label" color={colors.danger}>
              {'\u00a0*'}
            </ThemedText>
          )}
        </ThemedText>
        {counter && <ThemedText variant="secondary">{counter}</ThemedText>}
      </View>
      {children}
      {error ? <FieldError message={error} /> : null}
      {hint && !error ? <ThemedText variant="secondary">{hint}</ThemedText> : null}
    </InvalidFieldAnchor>
  );
}

/** The box of every input control. */
export const inputStyles = StyleSheet.create({
  box: {
    minHeight: 52,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.page,
  },
  focused: {
    borderColor: colors.action,
    backgroundColor: colors.card,
    boxShadow: `0 0 0 1px ${colors.action}`,
  },
  invalid: { borderColor: colors.danger, boxShadow: `0 0 0 1px ${colors.danger}` },
});

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  error: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  grow: { flex: 1 },
});

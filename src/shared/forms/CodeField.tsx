import { useState, type ReactNode } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { ThemedText } from '../components/ThemedText';
import { colors, radius, spacing, targetSize } from '../theme';
import { FieldError } from './FieldFrame';

interface Props extends TextInputProps {
  label: string;
  value: string;
  characterCount: number;
  error?: string;
}

/** One cell per character. A single input lies over the cells, so paste and auto-fill work. */
export function CodeField({ label, characterCount, error, ...input }: Props): ReactNode {
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = isFocused ? Math.min(input.value.length, characterCount - 1) : undefined;
  return (
    <View style={styles.field}>
      <View>
        <View style={styles.cells} aria-hidden>
          {Array.from({ length: characterCount }, (_, index) => (
            <View
              key={index}
              style={[
                styles.cell,
                index === activeIndex && styles.active,
                !!error && styles.invalid,
              ]}
            >
              <ThemedText variant="title" maxFontSizeMultiplier={1.3}>
                {input.value[index]}
              </ThemedText>
            </View>
          ))}
        </View>
        <TextInput
          aria-label={label}
          autoCorrect={false}
          caretHidden
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={styles.input}
          {...input}
        />
      </View>
      {error ? <FieldError message={error} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  cells: { flexDirection: 'row', gap: spacing.sm },
  cell: {
    flex: 1,
    minHeight: targetSize.primary,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.small,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.page,
  },
  active: { borderWidth: 2, borderColor: colors.action, backgroundColor: colors.actionTint },
  invalid: { borderColor: colors.danger },
  // iOS delivers no touch to a view whose opacity is 0.01 or less.
  input: { ...StyleSheet.absoluteFillObject, opacity: 0.02, color: colors.transparent },
});

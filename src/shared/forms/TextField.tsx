import { useState, type ReactNode } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { colors, typography } from '../theme';
import { countCharacters } from '../utils/text';
import { FieldFrame, inputStyles, type FieldProps } from './FieldFrame';

/** `maxLength` is omitted because it breaks Hangul composition; validate on submit. */
interface Props extends FieldProps, Omit<TextInputProps, 'maxLength' | 'value'> {
  value: string;
  /** Shows a character counter. */
  maxCharacterCount?: number;
  /** Content between the label and the input, such as one-tap phrases. */
  children?: ReactNode;
}

export function TextField({
  label,
  isRequired,
  error,
  hint,
  maxCharacterCount,
  children,
  style,
  ...input
}: Props): ReactNode {
  const [isFocused, setIsFocused] = useState(false);
  const counter = maxCharacterCount
    ? `${countCharacters(input.value)}/${maxCharacterCount}`
    : undefined;
  return (
    <FieldFrame label={label} isRequired={isRequired} error={error} hint={hint} counter={counter}>
      {children}
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.placeholder}
        maxFontSizeMultiplier={2}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          inputStyles.box,
          styles.input,
          input.multiline && styles.multiline,
          isFocused && inputStyles.focused,
          !!error && inputStyles.invalid,
          style,
        ]}
        {...input}
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  input: { fontSize: typography.body.fontSize, color: colors.text },
  multiline: { minHeight: 96, textAlignVertical: 'top' },
});

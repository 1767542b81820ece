import { useState, type ReactNode } from 'react';
import { StyleSheet, TextInput, useWindowDimensions, type TextInputProps } from 'react-native';
import { colors, typography } from '../theme';
import { countCharacters } from '../utils/text';
import { FieldFrame, inputStyles, type FieldProps } from './FieldFrame';

const MAX_FONT_SCALE = 2;
/** Three lines at a font scale of 1. */
const MULTILINE_HEIGHT = 96;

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
  const { fontScale } = useWindowDimensions();
  const counter = maxCharacterCount
    ? `${countCharacters(input.value)}/${maxCharacterCount}`
    : undefined;
  return (
    <FieldFrame label={label} isRequired={isRequired} error={error} hint={hint} counter={counter}>
      {children}
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.placeholder}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          inputStyles.box,
          styles.input,
          input.multiline && [
            styles.multiline,
            { minHeight: MULTILINE_HEIGHT * Math.min(fontScale, MAX_FONT_SCALE) },
          ],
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
  multiline: { textAlignVertical: 'top' },
});

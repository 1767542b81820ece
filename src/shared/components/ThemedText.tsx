import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';
import { colors, typography, type TextVariant } from '../theme';

/** Headings grow less than body text, as they do in both platforms' own apps. */
const MAX_FONT_SCALES = { heading: 1.5, body: 2 };

interface Props extends TextProps {
  variant?: TextVariant;
  /** A theme colour. Default: secondary for the `secondary` variant, otherwise primary. */
  color?: string;
  align?: 'center' | 'right';
}

export function ThemedText({ variant = 'body', color, align, style, ...props }: Props): ReactNode {
  const defaultColor = variant === 'secondary' ? colors.textSecondary : colors.text;
  const isHeading = typography[variant].fontSize >= typography.header.fontSize;
  return (
    <Text
      maxFontSizeMultiplier={isHeading ? MAX_FONT_SCALES.heading : MAX_FONT_SCALES.body}
      lineBreakStrategyIOS="hangul-word"
      style={[typography[variant], { color: color ?? defaultColor, textAlign: align }, style]}
      {...props}
    />
  );
}

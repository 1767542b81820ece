import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';
import { colors, typography, type TextVariant } from '../theme';

const MAX_FONT_SCALE = 2;

interface Props extends TextProps {
  variant?: TextVariant;
  /** A theme colour. Default: secondary for the `secondary` variant, otherwise primary. */
  color?: string;
  align?: 'center' | 'right';
}

export function ThemedText({ variant = 'body', color, align, style, ...props }: Props): ReactNode {
  const defaultColor = variant === 'secondary' ? colors.textSecondary : colors.text;
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      lineBreakStrategyIOS="hangul-word"
      style={[typography[variant], { color: color ?? defaultColor, textAlign: align }, style]}
      {...props}
    />
  );
}

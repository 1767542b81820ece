import { useContext, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radius, spacing, targetSize, tones } from '../theme';
import { IsInButtonRowContext } from './ButtonRow';
import { Gradient } from './Gradient';
import { Icon, type IconName } from './Icon';
import { ThemedText } from './ThemedText';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { textColor: colors.onDark, style: { boxShadow: `0 4px 10px ${colors.actionShadow}` } },
  danger: { textColor: colors.onDark, style: { backgroundColor: colors.danger } },
  secondary: {
    textColor: colors.text,
    style: { backgroundColor: colors.inset, borderWidth: 1, borderColor: colors.border },
  },
  /** For navy backgrounds. */
  light: { textColor: tones.info.text, style: { backgroundColor: colors.card } },
  /** A secondary action on a navy background. */
  translucent: {
    textColor: colors.onDark,
    style: { backgroundColor: colors.onDarkFill, borderWidth: 1, borderColor: colors.onDarkBorder },
  },
  link: { textColor: colors.action, style: {} },
  dangerLink: { textColor: tones.danger.text, style: {} },
};

interface Props {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  /** `compact` is 48 high, for a button inside a row or a card. */
  size?: 'regular' | 'compact';
  icon?: IconName;
  /** Shows a spinner and ignores presses. A button is never disabled for invalid input. */
  isBusy?: boolean;
  /** For a `label` that is ambiguous out of context. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  isBusy,
  accessibilityLabel,
  style,
}: Props): ReactNode {
  const { textColor, style: variantStyle } = VARIANTS[variant];
  const isInButtonRow = useContext(IsInButtonRowContext);
  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      aria-busy={isBusy}
      onPress={isBusy ? undefined : () => onPress()}
      style={[
        styles.button,
        size === 'regular' && styles.regular,
        isInButtonRow && styles.stretched,
        variantStyle,
        style,
      ]}
    >
      {variant === 'primary' && (
        <View style={styles.background}>
          <Gradient name="button" />
        </View>
      )}
      {isBusy ? (
        <ActivityIndicator color={textColor} />
      ) : (
        icon && <Icon name={icon} color={textColor} />
      )}
      <ThemedText variant="rowTitle" color={textColor} align="center" style={styles.label}>
        {label}
      </ThemedText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radius.control,
  },
  regular: { minHeight: targetSize.primary },
  stretched: { flexGrow: 1 },
  background: {
    ...StyleSheet.absoluteFillObject,
    borderRadius: radius.control,
    overflow: 'hidden',
  },
  label: { flexShrink: 1 },
});

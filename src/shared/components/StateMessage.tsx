import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, spacing, type Tone } from '../theme';
import type { IconName } from './Icon';
import { IconBadge } from './IconBadge';
import { ThemedText } from './ThemedText';

interface Props {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  /** The next action: `Button`s. */
  children?: ReactNode;
}

/** An empty, failed or permission-denied state, centred in the available space. */
export function StateMessage({ icon, tone = 'info', title, message, children }: Props): ReactNode {
  return (
    <View style={styles.container}>
      <IconBadge icon={icon} tone={tone} shape="disc" size={96} />
      <View style={styles.text}>
        <ThemedText variant="header" align="center" role="heading">
          {title}
        </ThemedText>
        <ThemedText color={colors.textSecondary} align="center">
          {message}
        </ThemedText>
      </View>
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xxxl,
  },
  text: { gap: spacing.sm, maxWidth: 320 },
  actions: { gap: spacing.xs, minWidth: 240, maxWidth: '100%' },
});

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, estimateLongestWordWidth, spacing, useTextColumnStyle } from '../theme';
import { Icon, type IconName } from './Icon';
import { ThemedText } from './ThemedText';
import { Touchable } from './Touchable';

const MIN_TITLE_WIDTH = 80;

interface Props {
  title: string;
  action?: { label: string; icon?: IconName; onPress(): void };
  children?: ReactNode;
}

export function Section({ title, action, children }: Props): ReactNode {
  const titleStyle = useTextColumnStyle(
    Math.max(MIN_TITLE_WIDTH, estimateLongestWordWidth(title, 'rowTitle')),
  );
  return (
    <View style={styles.section}>
      <View style={styles.header}>
        <ThemedText
          variant="rowTitle"
          color={colors.textSecondary}
          role="heading"
          style={titleStyle}
        >
          {title}
        </ThemedText>
        {action && (
          <Touchable onPress={() => action.onPress()} style={styles.action}>
            {action.icon && <Icon name={action.icon} size={16} color={colors.action} />}
            <ThemedText variant="rowTitle" color={colors.action}>
              {action.label}
            </ThemedText>
          </Touchable>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 2,
    paddingTop: spacing.xs,
  },

  // The negative margin keeps the 48-point target from making the header taller.
  action: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.xs,
    marginVertical: -spacing.md,
  },
});

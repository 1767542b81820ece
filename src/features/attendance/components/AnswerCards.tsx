import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '../../../shared/components/Icon';
import { IconBadge } from '../../../shared/components/IconBadge';
import { ThemedText } from '../../../shared/components/ThemedText';
import { Touchable } from '../../../shared/components/Touchable';
import { colors, radius, spacing, useTextColumnStyle } from '../../../shared/theme';

const MIN_CARD_WIDTH = 84;

interface AnswerCardProps {
  icon: IconName;
  tone: 'success' | 'danger';
  label: string;
  help: string;
  isSelected?: boolean;
  onPress(): void;
}

export function AnswerCard({
  icon,
  tone,
  label,
  help,
  isSelected = false,
  onPress,
}: AnswerCardProps): ReactNode {
  const columnStyle = useTextColumnStyle(MIN_CARD_WIDTH);
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      accessibilityHint={help}
      onPress={() => onPress()}
      style={[styles.card, columnStyle, isSelected && styles.selected]}
    >
      <IconBadge icon={icon} tone={tone} shape="disc" size={56} isSolid={isSelected} />
      <View>
        <ThemedText variant="header" align="center">
          {label}
        </ThemedText>
        <ThemedText variant="secondary" align="center">
          {help}
        </ThemedText>
      </View>
    </Touchable>
  );
}

/** A question above two large `AnswerCard`s. */
export function AnswerCards({
  question,
  children,
}: {
  question: string;
  children: ReactNode;
}): ReactNode {
  return (
    <>
      <ThemedText variant="title" role="heading" style={styles.question}>
        {question}
      </ThemedText>
      <View role="radiogroup" aria-label={question} style={styles.row}>
        {children}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  question: { marginTop: spacing.sm, marginBottom: spacing.xs },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  card: {
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.xl,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.card,
    borderWidth: 2,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.danger, backgroundColor: colors.dangerTint },
});

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '../../../shared/components/Icon';
import { IconBadge } from '../../../shared/components/IconBadge';
import { ThemedText } from '../../../shared/components/ThemedText';
import { colors, radius, spacing, tones, type Tone } from '../../../shared/theme';

export interface AnswerPanelProps {
  icon: IconName;
  tone: Tone;
  title: string;
  message: string;
  /** White text on the tone's accent, for the order to evacuate. */
  isSolid?: boolean;
}

/** Fills the screen with its tone, so that the state reads at arm's length. */
export function AnswerPanel({ icon, tone, title, message, isSolid }: AnswerPanelProps): ReactNode {
  const { accent, fill, text } = tones[tone];
  return (
    <View style={[styles.panel, { backgroundColor: isSolid ? accent : fill }]}>
      <IconBadge icon={icon} tone={tone} shape="disc" size={96} isSolid={!isSolid} />
      <ThemedText
        variant={isSolid ? 'figure' : 'title'}
        color={isSolid ? colors.onDark : text}
        align="center"
        role="heading"
      >
        {title}
      </ThemedText>
      <ThemedText color={isSolid ? colors.onDark : colors.text} align="center">
        {message}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.xl,
    borderRadius: radius.dialog,
  },
});

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, spacing, tones, useTextColumnStyle, type Tone } from '../theme';
import { Icon, type IconName } from './Icon';
import { IconBadge } from './IconBadge';
import { RowContent } from './Row';
import { ThemedText } from './ThemedText';
import { Touchable } from './Touchable';

interface NoticeProps {
  tone: Tone;
  icon: IconName;
  text: string;
  action?: { label: string; onPress(): void };
}

/** One tinted line, such as "Pending sync" or why a save failed. */
export function Notice({ tone, icon, text, action }: NoticeProps): ReactNode {
  const { text: color, fill } = tones[tone];
  const columnStyle = useTextColumnStyle(118);
  const style = [styles.notice, { backgroundColor: fill }];
  const content = (
    <>
      <Icon name={icon} size={18} color={color} />
      <ThemedText
        variant="label"
        color={color}
        style={columnStyle}
        accessibilityLiveRegion="polite"
      >
        {text}
      </ThemedText>
    </>
  );
  if (!action) {
    return <View style={style}>{content}</View>;
  }
  return (
    <Touchable onPress={() => action.onPress()} style={style}>
      {content}
      <View style={styles.action}>
        <ThemedText variant="label" color={color} style={styles.actionLabel}>
          {action.label}
        </ThemedText>
        <Icon name="chevron-right" size={18} color={color} />
      </View>
    </Touchable>
  );
}

interface BannerProps {
  tone: Tone;
  icon: IconName;
  title: string;
  message?: string;
  onPress?(): void;
}

/** A prominent tinted card, such as the stop-work banner on Admin home. */
export function Banner({ tone, icon, title, message, onPress }: BannerProps): ReactNode {
  const { fill } = tones[tone];
  const style = [
    styles.banner,
    tone === 'danger' ? styles.dangerBanner : { backgroundColor: fill, borderColor: fill },
  ];
  const content = (
    <RowContent
      title={title}
      subtitle={message}
      leading={<IconBadge icon={icon} tone={tone} isSolid />}
      hasChevron={!!onPress}
    />
  );
  return onPress ? (
    <Touchable onPress={() => onPress()} style={style}>
      {content}
    </Touchable>
  ) : (
    <View style={style}>{content}</View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexWrap: 'wrap',
    alignContent: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radius.control,
  },
  action: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginLeft: 'auto',
    maxWidth: '100%',
  },
  actionLabel: { flexShrink: 1 },
  banner: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.card,
    borderWidth: 1,
  },
  dangerBanner: { backgroundColor: colors.dangerTint, borderColor: colors.dangerBorder },
});

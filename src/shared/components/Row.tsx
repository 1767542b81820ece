import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, estimateLongestWordWidth, radius, spacing, useTextColumnStyle } from '../theme';
import { Icon } from './Icon';
import { ThemedText } from './ThemedText';
import { Touchable } from './Touchable';

const MIN_TEXT_WIDTH = 108;
const CHEVRON_WIDTH = 20;

interface RowContentProps {
  title: string;
  subtitle?: string;
  titleColor?: string;
  /** An `IconBadge` or an `Avatar`. */
  leading?: ReactNode;
  /** A `Pill` or a compact `Button`. */
  trailing?: ReactNode;
  /** Unlike `trailing`, the chevron never wraps under the text. */
  hasChevron?: boolean;
}

/** The layout of a row with no padding, for use inside a `Card`. */
export function RowContent({
  title,
  subtitle,
  titleColor,
  leading,
  trailing,
  hasChevron,
}: RowContentProps): ReactNode {
  const wordWidth = estimateLongestWordWidth(title, 'rowTitle');
  const columnStyle = useTextColumnStyle(Math.max(MIN_TEXT_WIDTH, wordWidth));
  // A word too long to fit beside `leading` moves the rest of the row under it.
  const bodyStyle = useTextColumnStyle(wordWidth + (hasChevron ? CHEVRON_WIDTH : 0));
  return (
    <View style={styles.content}>
      {leading}
      <View style={[styles.body, bodyStyle]}>
        <View style={styles.wrapping}>
          <View style={[styles.text, columnStyle]}>
            <ThemedText variant="rowTitle" color={titleColor}>
              {title}
            </ThemedText>
            {subtitle ? <ThemedText variant="secondary">{subtitle}</ThemedText> : null}
          </View>
          {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
        </View>
        {hasChevron && <Icon name="chevron-right" />}
      </View>
    </View>
  );
}

/** A row of a `RowGroup`. One that can be pressed has a chevron by default, unless it has `trailing`. */
export function Row({
  onPress,
  trailing,
  ...content
}: RowContentProps & { onPress?(): void }): ReactNode {
  if (!onPress) {
    return (
      <View style={styles.row}>
        <RowContent {...content} trailing={trailing} />
      </View>
    );
  }
  return (
    <Touchable onPress={() => onPress()} style={styles.row}>
      <RowContent hasChevron={!trailing} {...content} trailing={trailing} />
    </Touchable>
  );
}

/** A card of rows. Each row draws its top border, and the card clips the first one. */
export function RowGroup({ children }: { children: ReactNode }): ReactNode {
  return (
    <View style={styles.group}>
      <View style={styles.rows}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.md },
  body: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  wrapping: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    rowGap: spacing.xs,
  },
  text: { gap: 2 },
  trailing: { maxWidth: '100%' },
  row: {
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  group: {
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    overflow: 'hidden',
  },
  rows: { marginTop: -1 },
});

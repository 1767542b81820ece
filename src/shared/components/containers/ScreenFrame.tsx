import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, spacing } from '../../theme';
import { useIsKeyboardVisible } from '../../utils/useIsKeyboardVisible';
import { KeyboardPaddingView } from '../KeyboardPaddingView';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { SyncBanner } from './SyncBanner';

export interface ScreenFrameProps extends ScreenHeaderProps {
  /** The primary action, in a fixed bar above the safe area and the keyboard. */
  footer?: ReactNode;
  /** Default: true. */
  hasSyncBanner?: boolean;
}

/** The page, with its footer, above the keyboard. */
export function PageFrame({
  footer,
  children,
}: {
  footer?: ReactNode;
  children: ReactNode;
}): ReactNode {
  const insets = useSafeAreaInsets();
  const bottomInset = useIsKeyboardVisible() ? 0 : insets.bottom;
  return (
    <KeyboardPaddingView style={styles.page}>
      <View style={[styles.body, !footer && { paddingBottom: bottomInset }]}>{children}</View>
      {footer ? (
        <View style={[styles.footer, { paddingBottom: Math.max(bottomInset, spacing.md) }]}>
          {footer}
        </View>
      ) : null}
    </KeyboardPaddingView>
  );
}

/** Header, sync banner and footer around content that manages its own scrolling. */
export function ScreenFrame({
  footer,
  hasSyncBanner = true,
  children,
  ...header
}: ScreenFrameProps & { children: ReactNode }): ReactNode {
  return (
    <PageFrame footer={footer}>
      <ScreenHeader {...header} />
      {hasSyncBanner && <SyncBanner />}
      {children}
    </PageFrame>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  body: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.lg },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
});

/** The padding and gap of a screen's scrolling content. */
export const contentStyle = styles.content;

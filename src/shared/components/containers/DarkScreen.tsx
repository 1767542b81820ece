import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../theme';
import { Gradient } from '../Gradient';
import { TitleBar, type ScreenHeaderProps } from './ScreenHeader';

interface Props {
  /** Adds a title bar with a close button. */
  header?: ScreenHeaderProps;
  footer?: ReactNode;
  children: ReactNode;
}

/** A full navy screen with centred content, such as the site code. */
export function DarkScreen({ header, footer, children }: Props): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.screen,
        { paddingTop: insets.top + spacing.xs, paddingBottom: Math.max(insets.bottom, spacing.lg) },
      ]}
    >
      <Gradient name="header" />
      {header && <TitleBar {...header} backIcon="x" />}
      <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>
      {footer}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, gap: spacing.sm, paddingHorizontal: spacing.lg },
  content: { flexGrow: 1, justifyContent: 'center', gap: spacing.xxl, paddingVertical: spacing.sm },
});

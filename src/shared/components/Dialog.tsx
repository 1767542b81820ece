import type { ReactNode } from 'react';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radius, spacing, type Tone } from '../theme';
import type { IconName } from './Icon';
import { IconBadge } from './IconBadge';
import { KeyboardPaddingView } from './KeyboardPaddingView';
import { ThemedText } from './ThemedText';

export interface DialogProps {
  icon?: IconName;
  tone?: Tone;
  title: string;
  message?: string;
  /** Called by Android's back button. */
  onClose(): void;
  children: ReactNode;
}

/** Open for as long as it is mounted. iOS shows one at a time, so unmount it before the next. */
export function Dialog({
  icon,
  tone = 'info',
  title,
  message,
  onClose,
  children,
}: DialogProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={onClose}>
      <KeyboardPaddingView style={styles.scrim}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            styles.content,
            { paddingTop: insets.top + spacing.lg, paddingBottom: insets.bottom + spacing.lg },
          ]}
        >
          <View style={styles.dialog}>
            <View style={styles.heading}>
              {icon && <IconBadge icon={icon} tone={tone} shape="disc" size={72} isSolid />}
              <ThemedText variant="header" align="center" role="heading">
                {title}
              </ThemedText>
              {message ? (
                <ThemedText color={colors.textSecondary} align="center">
                  {message}
                </ThemedText>
              ) : null}
            </View>
            {children}
          </View>
        </ScrollView>
      </KeyboardPaddingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  content: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: spacing.xxl },
  dialog: {
    gap: spacing.sm,
    padding: spacing.xxl,
    borderRadius: radius.dialog,
    backgroundColor: colors.card,
  },
  heading: { alignItems: 'center', gap: spacing.sm, marginBottom: spacing.sm },
});

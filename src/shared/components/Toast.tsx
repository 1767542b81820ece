import { createContext, useCallback, useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radius, spacing } from '../theme';
import { useRequiredContext } from '../utils/useRequiredContext';
import { Icon } from './Icon';
import { ThemedText } from './ThemedText';

const TOAST_DURATION_MS = 3500;
const FOOTER_CLEARANCE = 96;

type ShowToast = (text: string, kind?: 'success' | 'error') => void;

const ToastContext = createContext<ShowToast | null>(null);

export function useToast(): ShowToast {
  return useRequiredContext(ToastContext, 'ToastContext');
}

export function ToastProvider({ children }: { children: ReactNode }): ReactNode {
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<{ text: string; isError: boolean }>();
  const showToast = useCallback<ShowToast>(
    (text, kind) => setToast({ text, isError: kind === 'error' }),
    [],
  );

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(toast.text);
    const timer = setTimeout(() => setToast(undefined), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && (
        <View style={[styles.toast, { bottom: insets.bottom + FOOTER_CLEARANCE }]}>
          <Icon
            name={toast.isError ? 'alert-circle' : 'check-circle'}
            color={toast.isError ? colors.onDarkDanger : colors.onDarkSuccess}
          />
          <ThemedText variant="rowTitle" color={colors.onDark} style={styles.text}>
            {toast.text}
          </ThemedText>
        </View>
      )}
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.onDarkBorder,
    backgroundColor: colors.navy,
    boxShadow: `0 6px 16px ${colors.shadow}`,
    pointerEvents: 'none',
  },
  text: { flex: 1 },
});

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStackNavigation } from '../../navigation/routes';
import { colors, radius, spacing } from '../../theme';
import { Gradient } from '../Gradient';
import { HeaderButton } from '../HeaderButton';
import { ThemedText } from '../ThemedText';

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** `HeaderButton`s or a `Pill`, at the right. */
  headerActions?: ReactNode;
  /** A `SummaryPanel` or a `ProgressBar`, under the title. */
  headerSummary?: ReactNode;
  /** Default: the previous screen. */
  onBack?(): void;
}

/** The navy surface of a header. */
export function HeaderFrame({ children }: { children: ReactNode }): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.frame, { paddingTop: insets.top + spacing.xs }]}>
      <Gradient name="header" />
      {children}
    </View>
  );
}

export function TitleBar({
  title,
  subtitle,
  headerActions,
  onBack,
  backIcon = 'chevron-left',
}: ScreenHeaderProps & { backIcon?: 'chevron-left' | 'x' }): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  return (
    <View style={styles.bar}>
      {(onBack || navigation.canGoBack()) && (
        <HeaderButton
          icon={backIcon}
          label={t(backIcon === 'x' ? 'close' : 'back')}
          onPress={onBack ?? navigation.goBack}
        />
      )}
      <View style={styles.titles}>
        <ThemedText variant="header" color={colors.onDark} role="heading" numberOfLines={2}>
          {title}
        </ThemedText>
        {subtitle ? (
          <ThemedText variant="secondary" color={colors.onDarkSecondary} numberOfLines={2}>
            {subtitle}
          </ThemedText>
        ) : null}
      </View>
      {headerActions}
    </View>
  );
}

export function ScreenHeader(props: ScreenHeaderProps): ReactNode {
  return (
    <HeaderFrame>
      <TitleBar {...props} />
      {props.headerSummary}
    </HeaderFrame>
  );
}

const styles = StyleSheet.create({
  frame: {
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
    borderBottomLeftRadius: radius.header,
    borderBottomRightRadius: radius.header,
    overflow: 'hidden',
  },
  bar: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, minHeight: 48 },
  titles: { flex: 1, marginLeft: spacing.xs },
});

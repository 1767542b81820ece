import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { contentStyle, PageFrame } from '../../../shared/components/containers/ScreenFrame';
import { HeaderFrame } from '../../../shared/components/containers/ScreenHeader';
import { SyncBanner } from '../../../shared/components/containers/SyncBanner';
import { useRefreshControl } from '../../../shared/components/containers/useRefreshControl';
import { HeaderButton } from '../../../shared/components/HeaderButton';
import type { IconName } from '../../../shared/components/Icon';
import { LoadingState } from '../../../shared/components/LoadingState';
import { SummaryPanel } from '../../../shared/components/SummaryPanel';
import { ThemedText } from '../../../shared/components/ThemedText';
import { useStackNavigation } from '../../../shared/navigation/routes';
import { useFeedState } from '../../../shared/sync/useRecords';
import {
  colors,
  estimateLongestWordWidth,
  spacing,
  useTextColumnStyle,
} from '../../../shared/theme';
import { AlertsButton } from '../../alerts';

interface Props {
  overline: string;
  title: string;
  settingsIcon: IconName;
  summary: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
}

/** The header scrolls with the content, because at large text sizes it can fill the screen. */
export function HomeFrame({
  overline,
  title,
  settingsIcon,
  summary,
  footer,
  children,
}: Props): ReactNode {
  const { t } = useTranslation('home');
  const navigation = useStackNavigation();
  const insets = useSafeAreaInsets();
  const [isScrolled, setIsScrolled] = useState(false);
  const feedState = useFeedState();
  const refreshControl = useRefreshControl(feedState);
  const titleStyle = useTextColumnStyle(estimateLongestWordWidth(title, 'title'));
  return (
    <PageFrame footer={footer}>
      <ScrollView
        refreshControl={refreshControl}
        onScroll={event => setIsScrolled(event.nativeEvent.contentOffset.y !== 0)}
        scrollEventThrottle={100}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <HeaderFrame>
          <View style={styles.bar}>
            <View style={titleStyle}>
              <ThemedText variant="secondary" color={colors.onDarkSecondary}>
                {overline}
              </ThemedText>
              <ThemedText variant="title" color={colors.onDark} role="heading">
                {title}
              </ThemedText>
            </View>
            <View style={styles.actions}>
              <AlertsButton />
              <HeaderButton
                icon={settingsIcon}
                label={t('settings')}
                onPress={() => navigation.navigate('Settings')}
              />
            </View>
          </View>
          {summary ? <SummaryPanel>{summary}</SummaryPanel> : null}
        </HeaderFrame>
        <SyncBanner />
        <View style={contentStyle}>
          {feedState.isLoaded ? children : <LoadingState loadState={feedState} />}
        </View>
      </ScrollView>
      {isScrolled && <View style={[styles.statusBarBackground, { height: insets.top }]} />}
    </PageFrame>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  // A title with a word too long to fit beside the buttons moves under them.
  bar: { flexDirection: 'row', flexWrap: 'wrap-reverse', alignItems: 'center', gap: spacing.sm },
  actions: { flexDirection: 'row', gap: spacing.sm, marginLeft: 'auto' },
  statusBarBackground: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    backgroundColor: colors.navy,
  },
});

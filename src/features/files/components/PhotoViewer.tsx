import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { TitleBar } from '../../../shared/components/containers/ScreenHeader';
import { HeaderButton } from '../../../shared/components/HeaderButton';
import { ThemedText } from '../../../shared/components/ThemedText';
import { colors, spacing } from '../../../shared/theme';
import type { FileReference } from '../services/loadFile';
import { ZoomablePhoto } from './ZoomablePhoto';

interface Props {
  files: readonly FileReference[];
  initialIndex?: number;
  title?: string;
  onClose(): void;
}

/** Full screen for as long as it is mounted. Buttons repeat the swipe, for gloved hands. */
export function PhotoViewer({ files, initialIndex = 0, title, onClose }: Props): ReactNode {
  const { t } = useTranslation('files');
  const insets = useSafeAreaInsets();
  const [index, setIndex] = useState(initialIndex);
  const fileCount = files.length;
  const changePhoto = useCallback(
    (direction: 1 | -1) => setIndex(current => (current + direction + fileCount) % fileCount),
    [fileCount],
  );
  const file = files[index];
  return (
    <Modal statusBarTranslucent navigationBarTranslucent onRequestClose={onClose}>
      <GestureHandlerRootView
        style={[
          styles.viewer,
          { paddingTop: insets.top + spacing.xs, paddingBottom: insets.bottom + spacing.lg },
        ]}
      >
        <View style={styles.header}>
          <TitleBar title={title ?? t('photos')} backIcon="x" onBack={onClose} />
        </View>
        {file && <ZoomablePhoto key={file.id} file={file} onSwipe={changePhoto} />}
        {fileCount > 1 && (
          <View style={styles.pager}>
            <HeaderButton
              icon="chevron-left"
              label={t('previous')}
              onPress={() => changePhoto(-1)}
            />
            <ThemedText variant="rowTitle" color={colors.onDark} accessibilityLiveRegion="polite">
              {`${index + 1} / ${fileCount}`}
            </ThemedText>
            <HeaderButton icon="chevron-right" label={t('next')} onPress={() => changePhoto(1)} />
          </View>
        )}
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, gap: spacing.lg, backgroundColor: colors.black },
  header: { paddingHorizontal: spacing.lg },
  pager: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxxl,
  },
});

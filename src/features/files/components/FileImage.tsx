import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Icon } from '../../../shared/components/Icon';
import { ThemedText } from '../../../shared/components/ThemedText';
import { colors, radius, spacing, tones } from '../../../shared/theme';
import type { FileSize, FileState } from '../services/loadFile';
import { useFileState } from '../viewmodels/useFileState';

export const THUMBNAIL_SIZE = 88;

const PLACEHOLDERS = {
  loading: { icon: 'image', tone: 'neutral' },
  pdf: { icon: 'file-text', tone: 'info' },
  pending: { icon: 'clock', tone: 'warning' },
  unavailable: { icon: 'cloud-off', tone: 'neutral' },
  missing: { icon: 'alert-circle', tone: 'danger' },
} as const;

interface AppearanceProps {
  /** Default: `cover`. */
  resizeMode?: 'cover' | 'contain';
  /** Default: a square of `THUMBNAIL_SIZE`. */
  style?: StyleProp<ViewStyle>;
}

/** The image of `state`, or why there is none. */
export function FilePreview({
  state,
  resizeMode = 'cover',
  style = styles.square,
}: AppearanceProps & { state: FileState }): ReactNode {
  const { t } = useTranslation('files');
  if (state.status === 'ready') {
    return (
      <View style={[styles.frame, style]}>
        <Image
          source={{ uri: state.uri }}
          resizeMode={resizeMode}
          resizeMethod="resize"
          style={StyleSheet.absoluteFill}
        />
      </View>
    );
  }
  const { icon, tone } = PLACEHOLDERS[state.status];
  const { text, fill } = tones[tone];
  return (
    <View style={[styles.frame, style, { backgroundColor: fill }]}>
      <Icon name={icon} size={24} color={text} />
      {state.status !== 'loading' && (
        <ThemedText variant="pill" color={text} align="center" maxFontSizeMultiplier={1.3}>
          {t(`states.${state.status}`)}
        </ThemedText>
      )}
    </View>
  );
}

/** A file by id: the queued copy if there is one, otherwise a download that is kept for offline use. */
export function FileImage({
  fileId,
  size = 'thumbnail',
  ...appearance
}: AppearanceProps & { fileId: string; size?: FileSize }): ReactNode {
  return <FilePreview state={useFileState({ id: fileId }, size)} {...appearance} />;
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderRadius: radius.control,
    overflow: 'hidden',
  },
  square: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, backgroundColor: colors.inset },
});

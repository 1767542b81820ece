import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../shared/components/Icon';
import { Touchable } from '../../../shared/components/Touchable';
import { colors, radius, spacing } from '../../../shared/theme';
import type { FileReference } from '../services/loadFile';
import { useFileState } from '../viewmodels/useFileState';
import { FilePreview } from './FileImage';
import { PhotoViewer } from './PhotoViewer';

interface PhotoTileProps {
  isLarge?: boolean;
  file: FileReference;
  name: string;
  onPress(): void;
  onRemove?(): void;
}

function PhotoTile({ isLarge, file, name, onPress, onRemove }: PhotoTileProps): ReactNode {
  const { t } = useTranslation('files');
  const state = useFileState(file, 'thumbnail');
  const label =
    state.status === 'ready' || state.status === 'loading'
      ? name
      : `${name}, ${t(`states.${state.status}`)}`;
  return (
    <View style={isLarge && styles.largeTile}>
      <Touchable aria-label={label} onPress={onPress}>
        <FilePreview state={state} style={isLarge ? styles.largePreview : undefined} />
      </Touchable>
      {onRemove && (
        <Touchable aria-label={t('removeFile', { name })} onPress={onRemove} style={styles.remove}>
          <View style={styles.removeDisc}>
            <Icon name="x" size={16} color={colors.onDark} />
          </View>
        </Touchable>
      )}
    </View>
  );
}

interface Props<File> {
  files: readonly File[];
  isLarge?: boolean;
  onRemove?(file: File): void;
  /** A last tile. */
  children?: ReactNode;
}

/** Thumbnails that wrap, and open in the viewer. */
export function PhotoGrid<File extends FileReference>({
  files,
  isLarge,
  onRemove,
  children,
}: Props<File>): ReactNode {
  const { t } = useTranslation('files');
  const [openIndex, setOpenIndex] = useState<number>();
  return (
    <View style={styles.grid}>
      {files.map((file, index) => (
        <PhotoTile
          key={file.id}
          file={file}
          isLarge={isLarge}
          name={t('photoNumber', { number: index + 1 })}
          onPress={() => setOpenIndex(index)}
          onRemove={onRemove && (() => onRemove(file))}
        />
      ))}
      {children}
      {openIndex !== undefined && (
        <PhotoViewer
          files={files}
          initialIndex={openIndex}
          onClose={() => setOpenIndex(undefined)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  largeTile: { flexGrow: 1, flexBasis: '40%' },
  largePreview: { aspectRatio: 4 / 3 },
  remove: {
    position: 'absolute',
    top: -spacing.sm,
    right: -spacing.sm,
    alignItems: 'center',
    justifyContent: 'center',
  },
  removeDisc: { padding: spacing.xs, borderRadius: radius.pill, backgroundColor: colors.navy },
});

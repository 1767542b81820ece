import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../shared/components/Button';
import type { LocalFile } from '../../../shared/device/files';
import { FieldFrame, type FieldProps } from '../../../shared/forms/FieldFrame';
import { spacing } from '../../../shared/theme';
import { useDiscardFiles } from '../viewmodels/useDiscardFiles';
import { useFilePicker } from '../viewmodels/useFilePicker';
import { AddTile } from './AddTile';
import { DocumentThumbnail } from './DocumentThumbnail';
import { SourceDialog } from './SourceDialog';

interface Props extends FieldProps {
  value: LocalFile | null;
  /** The file on the server, shown until `value` replaces it. */
  savedFileId?: string | null;
  onChange(file: LocalFile): void;
}

/** One photo or PDF. */
export function DocumentField({ value, savedFileId, onChange, error, ...field }: Props): ReactNode {
  const { t } = useTranslation('files');
  const discardFiles = useDiscardFiles();
  const picker = useFilePicker(1, ([file]) => {
    if (file) {
      onChange(file);
      discardFiles(value ? [value] : []);
    }
  });
  const shownFile = value ?? (savedFileId ? { id: savedFileId } : null);
  return (
    <FieldFrame hint={t('documentHint')} {...field} error={picker.problemMessage ?? error}>
      {shownFile ? (
        <View style={styles.row}>
          <DocumentThumbnail file={shownFile} label={field.label} />
          <Button
            label={t('replaceDocument')}
            icon="refresh-cw"
            variant="secondary"
            size="compact"
            onPress={picker.openDialog}
            style={styles.button}
          />
        </View>
      ) : (
        <AddTile label={t('addDocument')} isInvalid={!!error} onPress={picker.openDialog} />
      )}
      <SourceDialog
        picker={picker}
        sources={['camera', 'gallery', 'pdf']}
        title={t('addDocument')}
        message={t('documentHint')}
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  button: { flex: 1 },
});
